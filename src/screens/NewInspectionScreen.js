import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import BottomActionBar from '../components/BottomActionBar';
import ConfirmationDialog from '../components/ConfirmationDialog';
import Dropdown from '../components/Dropdown';
import FormField from '../components/FormField';
import InspectionDetailsFields from '../components/InspectionDetailsFields';
import KeyboardAvoidingLayout from '../components/KeyboardAvoidingLayout';
import Notice from '../components/Notice';
import OpenInspectionDialog from '../components/OpenInspectionDialog';
import PillButton from '../components/PillButton';
import ScrollContent from '../components/ScrollContent';
import { useAdapters } from '../hooks/useAdapters';
import { useCurrentDate } from '../hooks/useCurrentDate';
import ScreenFrame from '../navigation/ScreenFrame';
import { selectMasters, startInspection } from '../store';
import { showErrorToast } from '../utils/toasts';

function createCustomerItem({ id, code, name }) {
  return { label: `${name} (${code})`, value: id };
}

export default function NewInspectionScreen({ navigation }) {
  const dispatch = useDispatch();
  const currentDate = useCurrentDate();
  const { DatePicker } = useAdapters();
  const { customers } = useSelector(selectMasters);
  const customerItems = useMemo(
    () => customers.map(createCustomerItem),
    [customers],
  );
  const [customerId, setCustomerId] = useState(
    customers.length === 1 ? customers[0].id : null,
  );
  const [details, setDetails] = useState({ shipDate: currentDate, memo: '' });
  const [isValidated, setIsValidated] = useState(false);
  const [openInspectionId, setOpenInspectionId] = useState(null);
  const [pendingExitAction, setPendingExitAction] = useState(null);
  const isCustomerMissing = isValidated && !customerId;

  usePreventRemove(details.memo.trim() !== '', ({ data: { action } }) => {
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else {
      setPendingExitAction(action);
    }
  });

  function openScan(inspectionId) {
    navigation.replace('CaseScan', { inspectionId });
  }

  function submitForm() {
    Keyboard.dismiss();
    setIsValidated(true);
    if (!customerId) {
      return;
    }
    const { inspectionId, failure } = dispatch(
      startInspection({ customerId, ...details }),
    );
    if (!failure) {
      openScan(inspectionId);
    } else if (failure.code === 'openInspectionExists') {
      setOpenInspectionId(failure.inspectionId);
    } else {
      showErrorToast(failure.message);
    }
  }

  return (
    <ScreenFrame
      title="Start inspection"
      needsKeyboard
      onBack={navigation.goBack}
    >
      <KeyboardAvoidingLayout>
        <ScrollContent>
          {customers.length === 0 && (
            <Notice
              message="No customers yet. Ask your admin to add one, then sync masters."
              onPress={() => navigation.popTo('Tabs', { screen: 'Sync' })}
            />
          )}
          <FormField
            label="Customer"
            errorMessage={
              isCustomerMissing ? 'Choose a customer to start' : null
            }
          >
            <Dropdown
              label="Customer"
              placeholder="Choose a customer"
              items={customerItems}
              value={customerId}
              onChange={setCustomerId}
              isInvalid={isCustomerMissing}
              isSearchable
            />
          </FormField>
          <InspectionDetailsFields
            details={details}
            memoLabel="Memo (optional)"
            onChange={setDetails}
            DatePicker={DatePicker}
          />
        </ScrollContent>
        <BottomActionBar>
          <PillButton
            label="Cancel"
            variant="outlined"
            onPress={() => navigation.goBack()}
          />
          <PillButton label="Start scanning" onPress={submitForm} />
        </BottomActionBar>
      </KeyboardAvoidingLayout>
      {openInspectionId && (
        <OpenInspectionDialog
          customerName={customers.find(({ id }) => id === customerId)?.name}
          onConfirm={() => openScan(openInspectionId)}
          onCancel={() => setOpenInspectionId(null)}
        />
      )}
      {pendingExitAction && (
        <ConfirmationDialog
          title="Discard the memo?"
          message="The inspection hasn’t started, so the memo isn’t saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => navigation.dispatch(pendingExitAction)}
          onCancel={() => setPendingExitAction(null)}
        />
      )}
    </ScreenFrame>
  );
}
