import { createMessageItems } from '../../src/features/chat/messages/createMessageItems';

function getSeparatorDates(timestamps: string[]) {
  const messages = timestamps.map((created_at) => ({ created_at }));
  return createMessageItems(messages, null, 'Europe/Stockholm').map((item) => item.separatorDate);
}

test("puts a separator before each day's first message, in the company's time zone", () => {
  const timestamps = ['2026-05-12T06:00:00Z', '2026-05-12T21:59:00Z', '2026-05-12T22:01:00Z'];

  expect(getSeparatorDates(timestamps)).toEqual(['2026-05-12', null, '2026-05-13']);
});

test('puts no separator before a message from a clock that is a day behind', () => {
  expect(getSeparatorDates(['2026-05-12T06:00:00Z', '2026-05-11T06:05:00Z'])).toEqual(['2026-05-12', null]);
});
