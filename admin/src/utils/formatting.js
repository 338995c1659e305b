import dayjs from 'dayjs';

const listFormat = new Intl.ListFormat('en-GB');

/** Joins `items` as `a, b and c`. */
export function formatList(items) {
  return listFormat.format(items);
}

/** Formats a `YYYY-MM-DD` string, which dayjs parses as a local date. */
export function formatDate(localDate) {
  return dayjs(localDate).format('MMM D, YYYY');
}

export function formatDateTime(isoTime) {
  return dayjs(isoTime).format('MMM D, YYYY, HH:mm');
}

export function formatTimestamp(isoTime) {
  return dayjs(isoTime).format('MMM D, YYYY, HH:mm:ss');
}
