import { formatLocalDate, parseLocalDate } from '@tallybay/domain';

// The app's text is English, so dates are too, whatever the system language.
const LOCALE = 'en-US';

function formatDate(localDate, options) {
  return parseLocalDate(localDate).toLocaleDateString(LOCALE, options);
}

/** Formats `2027-01-07` as `Jan 7`. */
export function formatShortDate(localDate) {
  return formatDate(localDate, { month: 'short', day: 'numeric' });
}

/** Formats `2027-01-07` as `Jan 7, 2027`. */
export function formatMediumDate(localDate) {
  return formatDate(localDate, {
    month: 'short',
    day: 'numeric',
    year: 'numeric',
  });
}

/** Formats `2027-01-07` as `Thursday, January 7`. */
export function formatWeekdayDate(localDate) {
  return formatDate(localDate, {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
  });
}

/** Formats an ISO timestamp as local 24-hour time: `6:41:58`. */
export function formatTimeWithSeconds(timestamp) {
  const [time] = new Date(timestamp).toTimeString().split(' ');
  return time.replace(/^0/, '');
}

/** Formats an ISO timestamp as local 24-hour time: `5:58`. */
export function formatTime(timestamp) {
  return formatTimeWithSeconds(timestamp).replace(/:\d+$/, '');
}

/** Formats an ISO timestamp as `5:58` on the date `today`, otherwise as `Jan 6`. */
export function formatTimeOrDate(timestamp, today) {
  const localDate = formatLocalDate(new Date(timestamp));
  return localDate === today
    ? formatTime(timestamp)
    : formatShortDate(localDate);
}

/** Formats an ISO timestamp as `today, 5:58` or `Jan 6, 5:58`. */
export function formatDayAndTime(timestamp, today) {
  const localDate = formatLocalDate(new Date(timestamp));
  const day = localDate === today ? 'today' : formatShortDate(localDate);
  return `${day}, ${formatTime(timestamp)}`;
}
