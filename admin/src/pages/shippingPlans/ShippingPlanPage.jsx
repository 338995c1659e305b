import { Anchor } from '@mantine/core';
import { formatCount } from '@tallybay/domain';
import { Link, useParams } from 'react-router';
import { serializeParams } from '../../api/baseApi.js';
import { useGetRecordQuery } from '../../api/collectionsApi.js';
import MetricsCard from '../../components/MetricsCard.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import QueryResult from '../../components/QueryResult.jsx';
import { formatDate, formatDateTime } from '../../utils/formatting.js';
import PlanActions from './PlanActions.jsx';
import { PLAN_KIND_TITLES } from './planDisplay.js';
import PlanLines from './PlanLines.jsx';
import PlanStatusBadge from './PlanStatusBadge.jsx';

const BACK_LINK = { to: '/shipping-plans', label: 'Shipping plans' };

function getShipmentPath({ customerId, shipDate }) {
  return `/shipments?${serializeParams({ customerId, from: shipDate, to: shipDate })}`;
}

export default function ShippingPlanPage() {
  const { planId } = useParams();
  const query = useGetRecordQuery({ collection: 'shipping-plans', id: planId });

  return (
    <QueryResult query={query}>
      {plan => (
        <>
          <PageHeader
            title={`${plan.customerName} plan`}
            description={
              <>
                {PLAN_KIND_TITLES[plan.kind]}. Updated{' '}
                {formatDateTime(plan.updatedAt)}.{' '}
                {plan.active && (
                  <Anchor
                    component={Link}
                    to={getShipmentPath(plan)}
                    underline="always"
                  >
                    Compare with the scanned cases
                  </Anchor>
                )}
              </>
            }
            backLink={BACK_LINK}
            badge={<PlanStatusBadge plan={plan} />}
          >
            <PlanActions plan={plan} />
          </PageHeader>
          <MetricsCard
            metrics={[
              { label: 'Shipping date', value: formatDate(plan.shipDate) },
              { label: 'Planned cases', value: formatCount(plan.totalCases) },
              { label: 'Stores', value: formatCount(plan.storeCount) },
            ]}
          />
          <PlanLines plan={plan} />
        </>
      )}
    </QueryResult>
  );
}
