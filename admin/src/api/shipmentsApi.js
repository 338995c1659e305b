import { baseApi } from './baseApi.js';

export const {
  useListShipmentsQuery,
  useGetShipmentQuery,
  useListOverlapsQuery,
  useGetQuantityListQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listShipments: build.query({
      query: params => ({ url: 'shipments', params }),
    }),
    getShipment: build.query({ query: id => `shipments/${id}` }),
    listOverlaps: build.query({
      query: ({ shipmentId, ...params }) => ({
        url: `shipments/${shipmentId}/overlaps`,
        params,
      }),
    }),
    getQuantityList: build.query({
      query: ({ collection, id }) => `${collection}/${id}/quantity-list`,
    }),
  }),
});
