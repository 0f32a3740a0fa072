import { i18n } from '../i18n';
import { formatActivityTime, formatRelativeTime } from './formatTime';

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 12, 0, 30) }));

test.each([
  [new Date(2026, 2, 12, 0, 5), '00:05', '00:05'],
  [new Date(2026, 2, 11, 23, 55), 'Yesterday', 'Gestern'],
  [new Date(2026, 2, 6), 'Fri', 'Fr.'],
  [new Date(2026, 2, 5), '5 Mar', '5. März'],
  [new Date(2025, 11, 31), '31 Dec 2025', '31. Dez. 2025'],
])('the activity time of %s is "%s" and "%s"', (date, english, german) => {
  expect(formatActivityTime(i18n.getFixedT('en'), date.getTime(), 'en')).toBe(english);
  expect(formatActivityTime(i18n.getFixedT('de'), date.getTime(), 'de')).toBe(german);
});

test("a time ahead of the device's clock is in the past", () => {
  expect(formatRelativeTime(Date.now() + 60_000, 'en')).toBe('1 second ago');
});
