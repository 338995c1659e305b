import { formatCount } from '@tallybay/domain';
import CompactText from '../CompactText';

/** Shows `47`, or `47 / 48` when `plannedCases` isn't null. */
export default function CaseCount({ cases, plannedCases, ...textProps }) {
  return (
    <CompactText numberOfLines={1} {...textProps}>
      {formatCount(cases)}
      {plannedCases !== null && (
        <CompactText variant="secondary">
          {` / ${formatCount(plannedCases)}`}
        </CompactText>
      )}
    </CompactText>
  );
}
