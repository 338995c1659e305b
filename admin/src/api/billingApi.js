import { baseApi, invalidateOnSuccess } from './baseApi.js';

export const {
  useGetUsageQuery,
  useGetBillingDetailsQuery,
  useSaveBillingDetailsMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getUsage: build.query({ query: () => 'billing/usage' }),
    getBillingDetails: build.query({
      query: () => 'billing/details',
      providesTags: ['Billing'],
    }),
    saveBillingDetails: build.mutation({
      query: body => ({ method: 'PUT', url: 'billing/details', body }),
      invalidatesTags: invalidateOnSuccess(['Billing']),
    }),
  }),
});
