import { baseApi, invalidateOnSuccess } from './baseApi.js';

function createImportRequest({ url, params, file }, dryRun) {
  const body = new FormData();
  body.set('file', file);
  return { method: 'POST', url, params: { ...params, dryRun }, body };
}

// A preview is a mutation too, because a File can't be part of a cache key.
export const { usePreviewImportMutation, useImportFileMutation } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      previewImport: build.mutation({
        query: request => createImportRequest(request, true),
      }),
      importFile: build.mutation({
        query: request => createImportRequest(request, false),
        invalidatesTags: invalidateOnSuccess(['Record']),
      }),
    }),
  });
