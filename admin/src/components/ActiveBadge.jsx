import StatusBadge from './StatusBadge.jsx';

export default function ActiveBadge({ active }) {
  return (
    <StatusBadge color={active ? 'green' : 'gray'}>
      {active ? 'Active' : 'Inactive'}
    </StatusBadge>
  );
}
