import { formatCount, formatQuantity } from '@tallybay/domain';

/** Returns `47 cases`, or `47 of 48 cases` when `plannedCases` isn't null. */
export function describeCaseCount(cases, plannedCases) {
  return plannedCases === null
    ? formatQuantity(cases, 'case')
    : `${formatCount(cases)} of ${formatQuantity(plannedCases, 'case')}`;
}

/** Describes a plan comparison that has a difference. */
export function describePlanDifference({ missingCases, extraCases }) {
  const missingText = `${formatQuantity(missingCases, 'case')} missing`;
  const extraText = `${formatQuantity(extraCases, 'case')} over the plan`;
  if (extraCases === 0) {
    return `${missingText} from the plan`;
  }
  return missingCases === 0 ? extraText : `${missingText}, ${extraText}`;
}
