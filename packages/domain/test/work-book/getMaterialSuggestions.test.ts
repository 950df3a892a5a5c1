import { expect, test } from 'vitest';
import { getMaterialSuggestions } from '../../src/work-book/getMaterialSuggestions';

const gravel = { material: 'Gravel', quantity_unit: 't' };
const clay = { material: 'Clay', quantity_unit: 'loads' };
const lines = [gravel, clay, { material: 'gravel', quantity_unit: 'm3' }];

test('suggests each material once, with its latest unit', () => {
  expect(getMaterialSuggestions(lines, '')).toEqual([gravel, clay]);
});

test('narrows to the materials that contain the typed text', () => {
  expect(getMaterialSuggestions(lines, 'RAV')).toEqual([gravel]);
});

test('suggests the other materials when the text names one', () => {
  expect(getMaterialSuggestions(lines, 'Gravel')).toEqual([clay]);
});
