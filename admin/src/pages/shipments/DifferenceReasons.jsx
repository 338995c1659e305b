import Notice from '../../components/Notice.jsx';

export default function DifferenceReasons({ inspections }) {
  const inspectionsWithReason = inspections.filter(
    ({ status, differenceReason }) => status === 'counted' && differenceReason,
  );
  if (inspectionsWithReason.length === 0) {
    return null;
  }
  return (
    <Notice color="blue" title="Reason for the difference at closing">
      {inspectionsWithReason.map(({ id, terminalName, differenceReason }) => (
        <div key={id}>
          {terminalName}: {differenceReason}
        </div>
      ))}
    </Notice>
  );
}
