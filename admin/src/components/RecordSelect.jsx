import { Select } from '@mantine/core';
import { useListAllRecordsQuery } from '../api/collectionsApi.js';

function createOption({ id, name, displayName, title, active }) {
  const label = name ?? displayName ?? title;
  return { value: id, label: active ? label : `${label} (inactive)` };
}

/** A searchable select of one `collection`'s records. `value` is an id or `''`. */
export default function RecordSelect({
  collection,
  value,
  onChange,
  ...selectProps
}) {
  const query = useListAllRecordsQuery(collection);

  function getEmptyMessage() {
    if (query.isFetching) {
      return 'Loading…';
    }
    return query.isError ? 'Couldn’t load the list' : 'Nothing found';
  }

  return (
    <Select
      searchable
      selectFirstOptionOnChange
      data={query.data?.map(createOption) ?? []}
      value={value || null}
      onChange={id => onChange(id ?? '')}
      onDropdownOpen={query.isError ? query.refetch : undefined}
      nothingFoundMessage={getEmptyMessage()}
      allowDeselect={Boolean(selectProps.clearable)}
      clearButtonProps={{
        'aria-label': 'Clear selection',
        'aria-hidden': false,
        tabIndex: 0,
      }}
      {...selectProps}
    />
  );
}
