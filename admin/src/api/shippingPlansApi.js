import { baseApi, invalidateOnSuccess } from './baseApi.js';

export const {
  useListShippingPlansQuery,
  useGetShippingPlanQuery,
  useListPlanLinesQuery,
  useUpdateShippingPlanMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listShippingPlans: build.query({
      query: params => ({ url: 'shipping-plans', params }),
      providesTags: ['ShippingPlan'],
    }),
    getShippingPlan: build.query({
      query: id => `shipping-plans/${id}`,
      providesTags: ['ShippingPlan'],
    }),
    listPlanLines: build.query({
      query: ({ planId, ...params }) => ({
        url: `shipping-plans/${planId}/lines`,
        params,
      }),
      providesTags: ['ShippingPlan'],
    }),
    updateShippingPlan: build.mutation({
      query: ({ id, ...body }) => ({
        method: 'PATCH',
        url: `shipping-plans/${id}`,
        body,
      }),
      invalidatesTags: invalidateOnSuccess(['ShippingPlan']),
    }),
  }),
});
