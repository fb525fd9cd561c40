import api, { pagedQuery } from './api';

const messagesApi = api.injectEndpoints({
  endpoints: build => ({
    listThreads: build.infiniteQuery({
      ...pagedQuery(params => ({ url: '/threads', params })),
      providesTags: ['Message', 'Client'],
    }),
    listMessages: build.infiniteQuery({
      ...pagedQuery(({ clientId, ...params }) => ({
        url: `/clients/${clientId}/messages`,
        params,
      })),
      providesTags: ['Message'],
    }),
    markThreadRead: build.mutation({
      query: ({ clientId, position }) => ({
        url: `/clients/${clientId}/messages/read`,
        method: 'POST',
        data: { position },
      }),
      invalidatesTags: (result, error) => (error ? [] : ['Message', 'Home']),
    }),
  }),
});

export const {
  useListThreadsInfiniteQuery,
  useListMessagesInfiniteQuery,
  useMarkThreadReadMutation,
} = messagesApi;
