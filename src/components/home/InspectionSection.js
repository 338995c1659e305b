import { formatShortDate } from '../../utils/formatDates';
import SectionTitle from '../SectionTitle';
import InspectionCard from './InspectionCard';

export default function InspectionSection({ title, inspections, onSelect }) {
  if (inspections.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      {inspections.map(inspection => (
        <InspectionCard
          key={inspection.id}
          inspection={inspection}
          dateText={`Ships ${formatShortDate(inspection.shipDate)}`}
          onPress={() => onSelect(inspection)}
        />
      ))}
    </>
  );
}
