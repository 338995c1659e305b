import { useRef } from 'react';
import { useLocation, useNavigate } from 'react-router';
import {
  useLazyGetRecordQuery,
  useSaveRecordMutation,
} from '../api/collectionsApi.js';
import { useApiForm } from './useApiForm.js';

/**
 * A useApiForm for a record that customers refer to. It saves the record, and
 * then each customer that was added to or removed from the `customerIds` value,
 * with the fields from `getCustomerChanges({ customer, recordId, isAssigned })`.
 */
export function useAssignedRecordEditor({
  collection,
  record,
  getCustomerChanges,
  ...formOptions
}) {
  const navigate = useNavigate();
  const returnPath = useLocation().state?.returnPath ?? `/${collection}`;
  const [getRecord] = useLazyGetRecordQuery();
  const [saveRecord] = useSaveRecordMutation();
  // After a failed assignment, saving again must not create a second record.
  const recordIdRef = useRef(record?.id);

  async function updateCustomer(id, isAssigned) {
    const customerKey = { collection: 'customers', id };
    const customer = await getRecord(customerKey).unwrap();
    const recordId = recordIdRef.current;
    const changes = getCustomerChanges({ customer, recordId, isAssigned });
    await saveRecord({ ...customerKey, ...changes }).unwrap();
  }

  async function submitValues({ customerIds, ...fields }) {
    const id = recordIdRef.current;
    const savedRecord = await saveRecord({
      collection,
      id,
      ...fields,
    }).unwrap();
    recordIdRef.current = savedRecord.id;

    const previousIds = savedRecord.customers.map(customer => customer.id);
    for (const customerId of [...previousIds, ...customerIds]) {
      const isAssigned = customerIds.includes(customerId);
      if (isAssigned !== previousIds.includes(customerId)) {
        await updateCustomer(customerId, isAssigned);
      }
    }
  }

  const apiForm = useApiForm({
    submitValues,
    onSuccess: () => navigate(returnPath),
    ...formOptions,
  });
  return { ...apiForm, returnPath };
}
