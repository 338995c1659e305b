import { createApi, fetchBaseQuery } from '@reduxjs/toolkit/query/react';
import { isSessionExpired } from './apiErrors.js';

/** Builds a query string without the `params` that are empty, null or undefined. */
export function serializeParams(params) {
  const entries = Object.entries(params).filter(
    ([, value]) => (value ?? '') !== '',
  );
  return new URLSearchParams(entries).toString();
}

/**
 * An `invalidatesTags` option. A plain array also invalidates after a failure,
 * and a failed refetch would replace the form that holds the admin's text.
 */
export function invalidateOnSuccess(tags) {
  return (result, error) => (error ? [] : tags);
}

const sendRequest = fetchBaseQuery({
  baseUrl: '/api',
  paramsSerializer: serializeParams,
});

// Resetting the cache also refetches the session, which then leads to Login.
async function sendSessionRequest(request, api, extraOptions) {
  const result = await sendRequest(request, api, extraOptions);
  if (isSessionExpired(result.error)) {
    api.dispatch(baseApi.util.resetApiState());
  }
  return result;
}

export const baseApi = createApi({
  baseQuery: sendSessionRequest,
  // Terminals and other admins change the data, so every page loads it anew.
  keepUnusedDataFor: 0,
  tagTypes: ['Session', 'Record', 'Billing'],
  endpoints: () => ({}),
});
