import { MultiSelect } from '@mantine/core';
import { useRecordOptions } from '../hooks/useRecordOptions.js';

export default function CustomerMultiSelect({ value, ...selectProps }) {
  const options = useRecordOptions('customers');

  return (
    <MultiSelect
      label="Used by"
      placeholder={value.length === 0 ? 'Choose customers' : undefined}
      hidePickedOptions
      // Until the options load, the input would show ids instead of names.
      value={options.data.length > 0 ? value : []}
      {...options}
      {...selectProps}
    />
  );
}
