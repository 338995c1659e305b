import { baseApi, invalidateOnSuccess } from './baseApi.js';

function describeRecoveryError(error) {
  const recoveryCode =
    'This recovery code doesn’t belong to that organization code and admin ID, or it has been used.';
  return error.data?.code === 'invalidCredentials'
    ? { ...error, data: { fieldErrors: { recoveryCode } } }
    : error;
}

export const {
  useGetSessionQuery,
  useLogInMutation,
  useLogOutMutation,
  useRegisterOrganizationMutation,
  useRecoverAccountMutation,
  useReplaceRecoveryCodeMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getSession: build.query({
      query: () => 'sessions/current',
      providesTags: ['Session'],
    }),
    logIn: build.mutation({
      query: body => ({ url: 'sessions', method: 'POST', body }),
      invalidatesTags: invalidateOnSuccess(['Session']),
    }),
    logOut: build.mutation({
      async queryFn(argument, api, extraOptions, sendRequest) {
        const request = { url: 'sessions/current', method: 'DELETE' };
        const result = await sendRequest(request);
        if (!result.error) {
          api.dispatch(baseApi.util.resetApiState());
        }
        return result;
      },
    }),
    // These two log in without invalidating the session, which would leave the
    // page before the admin has saved the recovery code.
    registerOrganization: build.mutation({
      query: body => ({ url: 'organizations', method: 'POST', body }),
    }),
    recoverAccount: build.mutation({
      query: body => ({ url: 'recoveries', method: 'POST', body }),
      transformErrorResponse: describeRecoveryError,
    }),
    replaceRecoveryCode: build.mutation({
      query: body => ({ url: 'recovery-codes', method: 'POST', body }),
    }),
  }),
});
