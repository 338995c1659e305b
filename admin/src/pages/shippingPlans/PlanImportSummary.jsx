import {
  addDays,
  formatLocalDate,
  PLAN_SYNC_WINDOW_DAYS,
} from '@tallybay/domain';
import Notice from '../../components/Notice.jsx';
import { formatDate } from '../../utils/formatting.js';
import { formatPlanSize } from './planDisplay.js';

export default function PlanImportSummary({ plan, activePlan }) {
  const isOutsideSyncWindow =
    plan.shipDate <
    addDays(formatLocalDate(new Date()), -PLAN_SYNC_WINDOW_DAYS);

  return (
    <Notice
      color={activePlan || isOutsideSyncWindow ? 'orange' : 'blue'}
      title={`${formatPlanSize(plan)} on ${formatDate(plan.shipDate)}`}
    >
      {activePlan &&
        `This replaces the current plan of ${formatPlanSize(activePlan)}. `}
      {isOutsideSyncWindow
        ? `Terminals don’t download plans that are more than ${PLAN_SYNC_WINDOW_DAYS} days old.`
        : 'Terminals get it the next time they sync masters.'}
    </Notice>
  );
}
