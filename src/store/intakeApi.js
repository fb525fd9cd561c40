import api, { pagedQuery } from './api';

const intakeApi = api.injectEndpoints({
  endpoints: build => ({
    listIntakeForms: build.infiniteQuery({
      ...pagedQuery(clientId => ({ url: `/clients/${clientId}/intake-forms` })),
      providesTags: ['IntakeForm'],
    }),
    getIntakeForm: build.query({
      query: id => ({ url: `/intake-forms/${id}` }),
      providesTags: ['IntakeForm'],
    }),
    reviewIntakeForm: build.mutation({
      query: id => ({
        url: `/intake-forms/${id}/review`,
        method: 'POST',
        data: {},
      }),
      invalidatesTags: ['IntakeForm', 'Task', 'Home'],
    }),
  }),
});

export const {
  useListIntakeFormsInfiniteQuery,
  useGetIntakeFormQuery,
  useReviewIntakeFormMutation,
} = intakeApi;
