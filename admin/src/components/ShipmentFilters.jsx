import DateRangeInput from './DateRangeInput.jsx';
import RecordSelect from './RecordSelect.jsx';

export default function ShipmentFilters({ filters, onChange }) {
  return (
    <>
      <RecordSelect
        collection="customers"
        label="Customer"
        placeholder="All customers"
        clearable
        value={filters.customerId}
        onChange={customerId => onChange({ customerId })}
      />
      <DateRangeInput
        label="Shipping date"
        clearable
        from={filters.from}
        to={filters.to}
        onChange={onChange}
      />
    </>
  );
}
