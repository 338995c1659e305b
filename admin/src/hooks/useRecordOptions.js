import { useListAllRecordsQuery } from '../api/collectionsApi.js';

function createOption({ id, name, displayName, title, active }) {
  const label = name ?? displayName ?? title;
  return { value: id, label: active ? label : `${label} (inactive)` };
}

function getEmptyMessage({ isFetching, isError }) {
  if (isFetching) {
    return 'Loading…';
  }
  return isError ? 'Couldn’t load the list' : 'Nothing found';
}

/** Returns the props that fill a Select or MultiSelect with `collection`. */
export function useRecordOptions(collection) {
  const query = useListAllRecordsQuery(collection);
  return {
    searchable: true,
    selectFirstOptionOnChange: true,
    data: query.data?.map(createOption) ?? [],
    nothingFoundMessage: getEmptyMessage(query),
    onDropdownOpen: query.isError ? query.refetch : undefined,
  };
}

/** Returns the label of the record `id` among `options`, or `…` while they load. */
export function getOptionLabel(options, id) {
  return options.data.find(option => option.value === id)?.label ?? '…';
}
