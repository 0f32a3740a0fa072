import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import type { TFunction } from 'i18next';
import type { Language } from '../api/generated/schema';

type Length = 'short' | 'long';

const DAYS_PER_WEEK = 7;

const FORMATS = {
  en: { locale: enGB, short: 'd MMM', long: 'd MMMM' },
  de: { locale: de, short: 'd. MMM', long: 'd. MMMM' },
};

/** For example "3 days ago". A `timestamp` ahead of the device's clock counts as just past. */
export function formatRelativeTime(timestamp: number, language: Language): string {
  const now = Date.now();
  const { locale } = FORMATS[language];
  return formatDistanceStrict(Math.min(timestamp, now - 1_000), now, { addSuffix: true, locale });
}

export function formatClockTime(timestamp: number): string {
  return format(timestamp, 'HH:mm');
}

/** For example "9 January", with the year if it is not the current one. */
export function formatDate(timestamp: number, language: Language, length: Length): string {
  const { locale, [length]: pattern } = FORMATS[language];
  return format(timestamp, isSameYear(Date.now(), timestamp) ? pattern : `${pattern} yyyy`, {
    locale,
  });
}

/** "Today", "Yesterday", the weekday within a week, and otherwise the date. */
export function formatDay(
  t: TFunction,
  timestamp: number,
  language: Language,
  length: Length,
): string {
  const { locale } = FORMATS[language];
  const ageInDays = differenceInCalendarDays(Date.now(), timestamp);
  if (ageInDays <= 1) {
    return t(ageInDays === 1 ? 'chat.yesterday' : 'chat.today');
  }
  if (ageInDays < DAYS_PER_WEEK) {
    return format(timestamp, length === 'short' ? 'EEE' : 'EEEE', { locale });
  }
  return formatDate(timestamp, language, length);
}

/** The clock time for today, and otherwise the short day. */
export function formatActivityTime(t: TFunction, timestamp: number, language: Language): string {
  return differenceInCalendarDays(Date.now(), timestamp) <= 0
    ? formatClockTime(timestamp)
    : formatDay(t, timestamp, language, 'short');
}
