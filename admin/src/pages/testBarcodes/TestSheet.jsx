import { Card, Select } from '@mantine/core';
import { mdiBarcodeOff } from '@mdi/js';
import DocumentPreview from '../../components/DocumentPreview.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import { buildTestLabels } from './testLabels.js';
import { renderTestSheetHtml } from './testSheetHtml.js';

export default function TestSheet({ customer }) {
  const { labelFormats } = customer;
  const { filters, setFilters } = useUrlFilters({ labelFormatId: '' });
  const labelFormat =
    labelFormats.find(({ id }) => id === filters.labelFormatId) ??
    labelFormats[0];
  const labels = labelFormat ? buildTestLabels(customer, labelFormat) : [];

  const formatSelect = labelFormat && (
    <Select
      label="Label format"
      w={320}
      data={labelFormats.map(({ id, name }) => ({ value: id, label: name }))}
      value={labelFormat.id}
      onChange={labelFormatId => setFilters({ labelFormatId })}
    />
  );

  if (labels.length === 0) {
    return (
      <>
        {formatSelect}
        <Card>
          <EmptyState
            icon={mdiBarcodeOff}
            title="No barcodes to print"
            description="The customer needs an active label format, and an active store whose code fits that format and its barcode type."
          />
        </Card>
      </>
    );
  }

  return (
    <DocumentPreview
      title="Sheet of test barcodes"
      html={renderTestSheetHtml({ customer, labelFormat, labels })}
    >
      {formatSelect}
    </DocumentPreview>
  );
}
