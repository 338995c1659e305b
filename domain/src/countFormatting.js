const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Formats an integer as in `1,013`. On Hermes, Intl makes a native call per value. */
export function formatCount(count) {
  return String(count).replace(THOUSANDS_BOUNDARY, ',');
}

/** Formats a count with a regular noun: `1 case`, `1,013 cases`. */
export function formatQuantity(count, singularNoun) {
  return `${formatCount(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Formats a plan comparison as `0`, `-1`, `+2` or `-1 / +2`. */
export function formatPlanDifference({ missingCases, extraCases }) {
  const terms = [
    missingCases > 0 && `-${formatCount(missingCases)}`,
    extraCases > 0 && `+${formatCount(extraCases)}`,
  ];
  return terms.filter(Boolean).join(' / ') || '0';
}
