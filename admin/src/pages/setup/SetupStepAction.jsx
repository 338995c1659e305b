import { Button } from '@mantine/core';
import { useNavigate } from 'react-router';
import DialogButton from '../../components/DialogButton.jsx';
import { useFirstActiveRecord } from './useFirstActiveRecord.js';

export default function SetupStepAction({ step, isNext }) {
  const navigate = useNavigate();
  const customer = useFirstActiveRecord('customers');
  const buttonProps = {
    w: 180,
    variant: isNext ? 'filled' : 'outline',
    disabled: step.needsCustomer && !customer,
    children: step.actionLabel,
  };

  function openStepPage() {
    navigate(`${step.path}?customerId=${customer.id}`, {
      state: { returnPath: '/setup' },
    });
  }

  return step.path ? (
    <Button onClick={openStepPage} {...buttonProps} />
  ) : (
    <DialogButton
      renderDialog={onClose => step.renderDialog(onClose, customer)}
      {...buttonProps}
    />
  );
}
