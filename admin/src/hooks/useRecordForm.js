import { useSaveRecordMutation } from '../api/collectionsApi.js';
import { useApiForm } from './useApiForm.js';

/** Returns `record`'s values for the fields of `defaultValues`. */
export function pickFormValues(record, defaultValues) {
  return Object.fromEntries(
    Object.entries(defaultValues).map(([field, defaultValue]) => [
      field,
      record?.[field] ?? defaultValue,
    ]),
  );
}

/** A useApiForm that updates `record`, or adds to `collection` without one. */
export function useRecordForm({
  collection,
  record,
  defaultValues,
  ...formOptions
}) {
  const [saveRecord] = useSaveRecordMutation();
  return useApiForm({
    initialValues: pickFormValues(record, defaultValues),
    submitValues: values =>
      saveRecord({ collection, id: record?.id, ...values }).unwrap(),
    ...formOptions,
  });
}
