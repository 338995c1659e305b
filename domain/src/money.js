/** Formats an integer amount: 1250 is `$12.50` in USD and `¥1,250` in JPY. */
export function formatMoney(minorUnits, { currency, minorUnitDigits }) {
  return new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    minimumFractionDigits: minorUnitDigits,
    maximumFractionDigits: minorUnitDigits,
  }).format(minorUnits / 10 ** minorUnitDigits);
}
