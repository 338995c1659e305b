import { Select } from '@mantine/core';
import { useRecordOptions } from '../hooks/useRecordOptions.js';

/** A searchable select of one `collection`'s records. `value` is an id or `''`. */
export default function RecordSelect({
  collection,
  value,
  onChange,
  ...selectProps
}) {
  const options = useRecordOptions(collection);

  return (
    <Select
      value={value || null}
      onChange={id => onChange(id ?? '')}
      clearButtonProps={{
        'aria-label': 'Clear selection',
        'aria-hidden': false,
        tabIndex: 0,
      }}
      {...options}
      {...selectProps}
    />
  );
}
