import { Button } from '@mantine/core';
import { mdiBarcode, mdiPlus } from '@mdi/js';
import { SYMBOLOGY_TITLES } from '@tallybay/domain';
import { Link } from 'react-router';
import ActivationAction from '../../components/ActivationAction.jsx';
import CustomerNames from '../../components/CustomerNames.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Icon from '../../components/Icon.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import RecordTable from '../../components/RecordTable.jsx';
import { KIND_TITLES } from './labelFields.js';

const COLUMNS = [
  { title: 'Name', renderCell: format => format.name },
  {
    title: 'Used by',
    renderCell: format => <CustomerNames customers={format.customers} />,
  },
  { title: 'Kind', renderCell: format => KIND_TITLES[format.kind] },
  {
    title: 'Barcode',
    renderCell: format => SYMBOLOGY_TITLES[format.symbology],
  },
  { title: 'Prefix', renderCell: format => format.prefix ?? 'Any' },
  {
    title: 'Length',
    isNumeric: true,
    renderCell: format => format.length ?? 'Any',
  },
];

export default function LabelFormatsPage() {
  return (
    <>
      <PageHeader
        title="Label formats"
        description="Where a terminal finds the store code and the case number in a barcode."
      >
        <Button component={Link} to="new" leftSection={<Icon path={mdiPlus} />}>
          Add label format
        </Button>
      </PageHeader>
      <RecordTable
        collection="label-formats"
        label="Label formats"
        searchPlaceholder="Name"
        columns={COLUMNS}
        getRowLink={format => `/label-formats/${format.id}`}
        renderActions={format => (
          <ActivationAction
            collection="label-formats"
            record={format}
            recordName={format.name}
            deactivationWarning="After their next sync, terminals will stop reading labels with this format."
          />
        )}
        emptyState={
          <EmptyState
            icon={mdiBarcode}
            title="No label formats yet"
            description="Take one label from a customer’s case, and add a format from it."
          />
        }
      />
    </>
  );
}
