function padNumber(value, digitCount = 2) {
  return String(value).padStart(digitCount, '0');
}

/** Formats `date` as `YYYY-MM-DD` in the local time zone; toISOString uses UTC. */
export function formatLocalDate(date) {
  return [
    padNumber(date.getFullYear(), 4),
    padNumber(date.getMonth() + 1),
    padNumber(date.getDate()),
  ].join('-');
}

/** Formats `date` as `YYYY-MM-DD HH:mm` in the local time zone. */
export function formatLocalDateTime(date) {
  const time = `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
  return `${formatLocalDate(date)} ${time}`;
}

/** Parses `YYYY-MM-DD` as local noon; midnight doesn't exist on some DST dates. */
export function parseLocalDate(localDate) {
  const [year, month, day] = localDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** Adds `dayCount` calendar days to a `YYYY-MM-DD` string. */
export function addDays(localDate, dayCount) {
  const date = parseLocalDate(localDate);
  date.setDate(date.getDate() + dayCount);
  return formatLocalDate(date);
}
