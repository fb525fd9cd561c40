import api, { pagedQuery } from './api';

const notesApi = api.injectEndpoints({
  endpoints: build => ({
    getNoteTemplates: build.query({
      query: () => ({ url: '/note-templates', allPages: true }),
      transformResponse: ({ items }) => items,
      providesTags: ['NoteTemplate'],
    }),
    listNotes: build.infiniteQuery({
      ...pagedQuery(params => ({ url: '/notes', params })),
      providesTags: ['Note'],
    }),
    getNote: build.query({
      async queryFn(id, { extra: services }, options, request) {
        const result = await request({ url: `/notes/${id}` });
        if (result.data) {
          services.drafts.receive(result.data);
        }
        return result;
      },
      providesTags: ['Note'],
    }),
    refreshDrafts: build.query({
      queryFn: (nothing, { extra: services }) =>
        services.drafts.refresh().then(
          () => ({ data: { items: [] } }),
          error => ({ error }),
        ),
    }),
    addAddendum: build.mutation({
      query: ({ noteId, ...data }) => ({
        url: `/notes/${noteId}/addenda`,
        method: 'POST',
        data,
      }),
      invalidatesTags: ['Note'],
    }),
  }),
});

/** Drafts are signed and discarded outside the store, which this brings up to date. */
export const draftFinished = () =>
  api.util.invalidateTags(['Note', 'Home', 'Task', 'ScribeJob']);

export const {
  useAddAddendumMutation,
  useGetNoteQuery,
  useGetNoteTemplatesQuery,
  useLazyGetNoteQuery,
  useListNotesInfiniteQuery,
  useRefreshDraftsQuery,
} = notesApi;
