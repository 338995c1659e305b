import { baseApi } from './baseApi.js';

const REQUEST_PAGE_SIZE = 500;
const TAGS_BY_COLLECTION = {
  customers: 'Customer',
  'label-formats': 'LabelFormat',
  'document-settings': 'DocumentSetting',
  terminals: 'Terminal',
  users: 'User',
};

async function fetchAllPages(collection, sendRequest) {
  const records = [];
  for (let page = 1; ; page += 1) {
    const params = { page, pageSize: REQUEST_PAGE_SIZE };
    const { data, error } = await sendRequest({ url: collection, params });
    if (error) {
      return { error };
    }
    records.push(...data.items);
    if (page * REQUEST_PAGE_SIZE >= data.totalCount) {
      return { data: records };
    }
  }
}

export const { useListAllRecordsQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    listAllRecords: build.query({
      queryFn: (collection, api, extraOptions, sendRequest) =>
        fetchAllPages(collection, sendRequest),
      providesTags: (records, error, collection) => [
        TAGS_BY_COLLECTION[collection],
      ],
    }),
  }),
});
