import { formatCount } from '@tallybay/domain';
import CompactText from '../CompactText';

/** Shows `47`, or `47 / 48` when `plannedCases` isn't null. */
export default function CaseCount({ cases, plannedCases, variant, testID }) {
  return (
    <CompactText variant={variant} numberOfLines={1} testID={testID}>
      {formatCount(cases)}
      {plannedCases !== null && (
        <CompactText variant="secondary">
          {` / ${formatCount(plannedCases)}`}
        </CompactText>
      )}
    </CompactText>
  );
}
