import { SimpleGrid, TextInput } from '@mantine/core';
import { formatLocalDate } from '@tallybay/domain';
import { useMemo, useState } from 'react';
import { useNavigate } from 'react-router';
import RecordSelect from '../../components/RecordSelect.jsx';
import { showSuccessToast } from '../../utils/toasts.js';
import ImportDialog from '../imports/ImportDialog.jsx';
import { formatPlanSize, LINE_COLUMNS_BY_KIND } from './planDisplay.js';
import PlanImportSummary from './PlanImportSummary.jsx';

const FIELDS = [
  { name: 'storeCode', title: 'Store code' },
  { name: 'cases', title: 'Cases' },
  { name: 'label', title: 'Label' },
];
// A date input reports the years 0002, 0020 and 0202 while 2027 is typed.
const MIN_SHIP_DATE = '2000-01-01';
const MAX_SHIP_DATE = '2999-12-31';

function renderSummary({ plan, activePlan }) {
  return <PlanImportSummary plan={plan} activePlan={activePlan} />;
}

export default function PlanImportDialog({
  initialCustomerId,
  initialShipDate = formatLocalDate(new Date()),
  onClose,
}) {
  const navigate = useNavigate();
  const [customerId, setCustomerId] = useState(initialCustomerId);
  const [shipDate, setShipDate] = useState(initialShipDate);
  const params = useMemo(() => ({ shipDate }), [shipDate]);
  const isComplete = customerId && shipDate >= MIN_SHIP_DATE;

  function finishImport({ plan }) {
    showSuccessToast(`Plan imported: ${formatPlanSize(plan)}`);
    onClose();
    navigate(`/shipping-plans/${plan.id}`);
  }

  return (
    <ImportDialog
      title="Import a shipping plan"
      hint="It needs a store code column, and either the cases per store or one label per case."
      missingInputMessage={
        !isComplete &&
        'Choose the customer and the shipping date to see the preview.'
      }
      url={`customers/${customerId}/plan-imports`}
      params={params}
      fields={FIELDS}
      listValueColumns={({ plan }) => LINE_COLUMNS_BY_KIND[plan.kind]}
      renderSummary={renderSummary}
      onImported={finishImport}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs">
        <RecordSelect
          collection="customers"
          label="Customer"
          placeholder="Choose a customer"
          value={customerId}
          onChange={setCustomerId}
        />
        <TextInput
          type="date"
          label="Shipping date"
          min={MIN_SHIP_DATE}
          max={MAX_SHIP_DATE}
          value={shipDate}
          onChange={event => setShipDate(event.target.value)}
        />
      </SimpleGrid>
    </ImportDialog>
  );
}
