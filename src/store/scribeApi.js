import api from './api';

const scribeApi = api.injectEndpoints({
  endpoints: build => ({
    getScribeJob: build.query({
      query: id => ({ url: `/scribe-jobs/${id}` }),
      providesTags: ['ScribeJob'],
    }),
    listUnfinishedScribeJobs: build.query({
      query: params => ({ url: '/scribe-jobs', params }),
      providesTags: ['ScribeJob'],
    }),
    getEvidence: build.query({
      query: noteId => ({ url: `/notes/${noteId}/evidence` }),
      providesTags: ['ScribeJob'],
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
  useGetEvidenceQuery,
  useGetScribeJobQuery,
  useListUnfinishedScribeJobsQuery,
  useRetryScribeJobMutation,
} = scribeApi;
