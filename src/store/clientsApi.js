import api, { pagedQuery } from './api';

const clientsApi = api.injectEndpoints({
  endpoints: build => ({
    listClients: build.infiniteQuery({
      ...pagedQuery(params => ({ url: '/clients', params })),
      providesTags: ['Client'],
      // Each letter of a search is a query of its own, which the cache answers.
      keepUnusedDataFor: 0,
    }),
    getClient: build.query({
      query: id => ({ url: `/clients/${id}` }),
      providesTags: ['Client'],
    }),
    listNamesakes: build.query({
      query: params => ({ url: '/clients/namesakes', params }),
      keepUnusedDataFor: 0,
    }),
    addClient: build.mutation({
      query: data => ({ url: '/clients', method: 'POST', data }),
      invalidatesTags: ['Client'],
    }),
    updateClient: build.mutation({
      query: ({ id, ...data }) => ({
        url: `/clients/${id}`,
        method: 'PATCH',
        data,
      }),
      invalidatesTags: ['Client'],
    }),
    deleteClient: build.mutation({
      query: id => ({ url: `/clients/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Client'],
    }),
  }),
});

export const {
  useListClientsInfiniteQuery,
  useGetClientQuery,
  useListNamesakesQuery,
  useAddClientMutation,
  useUpdateClientMutation,
  useDeleteClientMutation,
} = clientsApi;
