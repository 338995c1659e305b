/** Returns today in `timeZone` as `YYYY-MM-DD`, which is the Swedish format. */
export function getCurrentDate(timeZone) {
  return new Date().toLocaleDateString('sv-SE', { timeZone });
}

export function getCurrentMonth(timeZone) {
  return getCurrentDate(timeZone).slice(0, 'YYYY-MM'.length);
}
