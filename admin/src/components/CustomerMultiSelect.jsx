import { MultiSelect } from '@mantine/core';
import { useRecordOptions } from '../hooks/useRecordOptions.js';

export default function CustomerMultiSelect({ value, ...selectProps }) {
  const options = useRecordOptions('customers');
  // Without an option, a value would be shown as its id while customers load.
  const loadingOptions = value.map(id => ({ value: id, label: '…' }));

  return (
    <MultiSelect
      {...options}
      label="Used by"
      placeholder={value.length === 0 ? 'Choose customers' : undefined}
      hidePickedOptions
      data={options.data.length > 0 ? options.data : loadingOptions}
      value={value}
      {...selectProps}
    />
  );
}
