import StatusBadge from '../../components/StatusBadge.jsx';

const BADGES_BY_STATUS = {
  counted: { color: 'green', title: 'Counted' },
  excluded: { color: 'orange', title: 'Excluded' },
  cancelled: { color: 'gray', title: 'Cancelled' },
};

export default function InspectionStatusBadge({ status }) {
  const { color, title } = BADGES_BY_STATUS[status];
  return <StatusBadge color={color}>{title}</StatusBadge>;
}
