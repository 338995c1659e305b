import StatusBadge from '../../components/StatusBadge.jsx';

export default function PlanStatusBadge({ plan }) {
  return (
    <StatusBadge color={plan.active ? 'green' : 'gray'}>
      {plan.active ? 'Active' : 'Withdrawn'}
    </StatusBadge>
  );
}
