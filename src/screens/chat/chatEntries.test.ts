import { buildMatch, buildMessage, USER_ID } from '../../../test/fixtures';
import { createBubbleModel } from './chatEntries';

const NOON = new Date(2026, 0, 15, 12).getTime();
const MIDNIGHT = new Date(2026, 0, 16).getTime();
const MINUTE_MS = 60_000;
const match = buildMatch({ partnerReadSequenceNumber: 1 });

function buildEntry(sequenceNumber, sentAt, overrides = {}) {
  return buildMessage({ sequenceNumber, sentAt, ...overrides });
}

test.each([
  ['the same sender after 5 minutes', buildEntry(2, NOON + 5 * MINUTE_MS), false],
  ['the same sender after more than 5 minutes', buildEntry(2, NOON + 5 * MINUTE_MS + 1), true],
  ['the other sender', buildEntry(2, NOON, { senderId: USER_ID }), true],
  ['nothing', undefined, true],
])('a message followed by %s', (_, next, expectedEndsGroup) => {
  expect(createBubbleModel(buildEntry(1, NOON), { next }, match).endsGroup).toBe(expectedEndsGroup);
});

test('midnight ends a group and starts a day', () => {
  const [first, second] = [buildEntry(1, MIDNIGHT - 1), buildEntry(2, MIDNIGHT)];

  expect(createBubbleModel(first, { next: second }, match).endsGroup).toBe(true);
  expect(createBubbleModel(second, { previous: first }, match).startsDay).toBe(true);
});

test('an own message is read only up to the receipt of the partner', () => {
  const entries = [1, 2].map(number => buildEntry(number, NOON, { senderId: USER_ID }));

  expect(entries.map(entry => createBubbleModel(entry, {}, match).status)).toEqual([
    'read',
    'sent',
  ]);
});
