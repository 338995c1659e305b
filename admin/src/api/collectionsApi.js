import { baseApi, invalidateOnSuccess } from './baseApi.js';

const REQUEST_PAGE_SIZE = 1000;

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

// `collection` is a path under /api, such as `users` or `customers/<id>/stores`.
// Records show each other's names and counts, so all of them share one tag.
export const {
  useListRecordsQuery,
  useListAllRecordsQuery,
  useGetRecordQuery,
  useLazyGetRecordQuery,
  useSaveRecordMutation,
  useReleaseTerminalMutation,
  useGetQuantityListQuery,
  useGetMastersQuery,
  useGetSetupChecklistQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listRecords: build.query({
      query: ({ collection, ...params }) => ({ url: collection, params }),
      providesTags: ['Record'],
    }),
    listAllRecords: build.query({
      queryFn: (collection, api, extraOptions, sendRequest) =>
        fetchAllPages(collection, sendRequest),
      providesTags: ['Record'],
    }),
    getRecord: build.query({
      query: ({ collection, id }) => `${collection}/${encodeURIComponent(id)}`,
      providesTags: ['Record'],
    }),
    saveRecord: build.mutation({
      query: ({ collection, id, ...body }) =>
        id
          ? { url: `${collection}/${id}`, method: 'PATCH', body }
          : { url: collection, method: 'POST', body },
      invalidatesTags: invalidateOnSuccess(['Record', 'Session']),
    }),
    releaseTerminal: build.mutation({
      query: id => ({ url: `terminals/${id}/release`, method: 'POST' }),
      invalidatesTags: invalidateOnSuccess(['Record']),
    }),
    getQuantityList: build.query({
      query: ({ collection, id }) => `${collection}/${id}/quantity-list`,
    }),
    getMasters: build.query({ query: () => 'masters' }),
    getSetupChecklist: build.query({
      query: () => 'setup-checklist',
      providesTags: ['Record'],
    }),
  }),
});
