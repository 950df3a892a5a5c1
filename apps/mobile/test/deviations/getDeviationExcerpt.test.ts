import { getDeviationExcerpt } from '../../src/features/deviations/getDeviationExcerpt';

test('joins the lines of a short text', () => {
  expect(getDeviationExcerpt('Hose leaks\n\nLamp broken\n')).toBe('Hose leaks · Lamp broken');
});

test('truncates a long text after a whole word', () => {
  const text = 'An unmarked cable at 60 cm depth by well 4. We are hand-digging until Monday.';

  expect(getDeviationExcerpt(text)).toBe('An unmarked cable at 60 cm depth by well 4. We are…');
});

test('truncates a text without spaces at 60 characters', () => {
  expect(getDeviationExcerpt('x'.repeat(61))).toBe(`${'x'.repeat(60)}…`);
});
