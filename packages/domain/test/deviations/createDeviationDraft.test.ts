import { expect, test } from 'vitest';
import { createDeviationDraft } from '../../src/deviations/createDeviationDraft';

const passedResult = { label: { en: 'Oil', sv: 'Olja' }, result: 'ok', note: 'Topped up', photo_id: 'oil-photo' };
const hoseResult = { label: { en: 'Hoses', sv: 'Slangar' }, result: 'not_ok', note: 'Dropp', photo_id: 'hose-photo' };
const lightResult = { label: { en: 'Lights', sv: 'Belysning' }, result: 'not_ok', note: '', photo_id: null };

function createDraft(results) {
  return createDeviationDraft({ asset_id: 'excavator', results }, 'sewer', 'sv');
}

test('returns null for a check without "Not OK" items', () => {
  expect(createDraft([passedResult])).toBeNull();
});

test("writes a line for each failed item in the user's language", () => {
  expect(createDraft([passedResult, hoseResult, lightResult]).text).toBe('Slangar: Dropp\nBelysning');
});

test('takes the photos of the failed items only', () => {
  expect(createDraft([passedResult, hoseResult, lightResult]).photo_ids).toEqual(['hose-photo']);
});

test('takes no more photos than a deviation may hold', () => {
  expect(createDraft(Array(11).fill(hoseResult)).photo_ids).toHaveLength(10);
});
