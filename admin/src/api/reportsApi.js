import { baseApi, serializeParams } from './baseApi.js';

export const { useGetReportQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getReport: build.query({ query: params => ({ url: 'reports', params }) }),
  }),
});

export function getExportUrl(params) {
  return `/api/reports/export?${serializeParams(params)}`;
}
