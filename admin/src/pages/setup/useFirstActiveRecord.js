import { useListRecordsQuery } from '../../api/collectionsApi.js';

/** Returns the first active record of `collection`, once it has loaded. */
export function useFirstActiveRecord(collection) {
  const { data } = useListRecordsQuery({
    collection,
    active: true,
    pageSize: 1,
  });
  return data?.items[0];
}
