import { formatCount } from '@tallybay/domain';
import dayjs from 'dayjs';

const listFormat = new Intl.ListFormat('en-GB');

/** Joins `items` as `a, b and c`, or beyond `maxItemCount` as `a, b and 5 more`. */
export function formatList(items, maxItemCount = items.length) {
  const omittedCount = items.length - maxItemCount;
  return listFormat.format(
    omittedCount > 0
      ? [...items.slice(0, maxItemCount), `${formatCount(omittedCount)} more`]
      : items,
  );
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
