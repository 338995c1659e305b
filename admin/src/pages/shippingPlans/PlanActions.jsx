import { Button } from '@mantine/core';
import { useState } from 'react';
import { useSaveRecordMutation } from '../../api/collectionsApi.js';
import ConfirmationDialog from '../../components/ConfirmationDialog.jsx';
import DialogButton from '../../components/DialogButton.jsx';
import PlanImportDialog from './PlanImportDialog.jsx';

const WITHDRAWAL = {
  title: 'Withdraw this plan?',
  confirmLabel: 'Withdraw',
  successMessage: 'Plan withdrawn',
  isDestructive: true,
  children:
    'Shipments and reports stop comparing with it now, and terminals after their next sync. No scan changes.',
};
const RESTORATION = {
  title: 'Restore this plan?',
  confirmLabel: 'Restore',
  successMessage: 'Plan restored',
  children:
    'Shipments and reports compare with it again now, and terminals after their next sync.',
};

export default function PlanActions({ plan }) {
  const [saveRecord] = useSaveRecordMutation();
  const [confirmation, setConfirmation] = useState(null);
  const statusChange = plan.active ? WITHDRAWAL : RESTORATION;

  return (
    <>
      <Button variant="outline" onClick={() => setConfirmation(statusChange)}>
        {statusChange.confirmLabel}
      </Button>
      <DialogButton
        renderDialog={onClose => (
          <PlanImportDialog
            initialCustomerId={plan.customerId}
            initialShipDate={plan.shipDate}
            onClose={onClose}
          />
        )}
      >
        Replace
      </DialogButton>
      {confirmation && (
        <ConfirmationDialog
          {...confirmation}
          onConfirm={() =>
            saveRecord({
              collection: 'shipping-plans',
              id: plan.id,
              active: confirmation === RESTORATION,
            }).unwrap()
          }
          onClose={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
