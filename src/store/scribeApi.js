import api from './api';

const scribeApi = api.injectEndpoints({
  endpoints: build => ({
    getScribeJob: build.query({
      query: id => ({ url: `/scribe-jobs/${id}` }),
      providesTags: ['ScribeJob'],
    }),
    listScribeJobs: build.query({
      query: params => ({ url: '/scribe-jobs', params }),
      providesTags: ['ScribeJob'],
    }),
    getEvidence: build.query({
      query: noteId => ({ url: `/notes/${noteId}/evidence` }),
      providesTags: ['ScribeJob'],
    }),
    deleteScribeJob: build.mutation({
      query: id => ({ url: `/scribe-jobs/${id}`, method: 'DELETE' }),
      invalidatesTags: ['ScribeJob', 'Note', 'Task', 'Home'],
    }),
    retryScribeJob: build.mutation({
      query: id => ({
        url: `/scribe-jobs/${id}/retry`,
        method: 'POST',
        data: {},
      }),
      invalidatesTags: ['ScribeJob', 'Task', 'Home'],
    }),
  }),
});

export const {
  useDeleteScribeJobMutation,
  useGetEvidenceQuery,
  useGetScribeJobQuery,
  useListScribeJobsQuery,
  useRetryScribeJobMutation,
} = scribeApi;
