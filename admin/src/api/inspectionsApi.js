import { baseApi, invalidateOnSuccess } from './baseApi.js';

export const {
  useListInspectionsQuery,
  useGetInspectionQuery,
  useListScansQuery,
  useFindCaseQuery,
  useChangeExclusionMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listInspections: build.query({
      query: params => ({ url: 'inspections', params }),
    }),
    getInspection: build.query({
      query: id => `inspections/${id}`,
      providesTags: ['Inspection'],
    }),
    listScans: build.query({
      query: ({ inspectionId, ...params }) => ({
        url: `inspections/${inspectionId}/scans`,
        params,
      }),
    }),
    findCase: build.query({ query: params => ({ url: 'cases', params }) }),
    changeExclusion: build.mutation({
      query: ({ id, exclusionReason }) => ({
        url: `inspections/${id}`,
        method: 'PATCH',
        body: { exclusionReason },
      }),
      invalidatesTags: invalidateOnSuccess(['Inspection']),
    }),
  }),
});
