import api from './api';

const invalidatesTags = ['Availability'];

const availabilityApi = api.injectEndpoints({
  endpoints: build => ({
    addHours: build.mutation({
      query: data => ({ url: '/availability/hours', method: 'POST', data }),
      invalidatesTags,
    }),
    updateHours: build.mutation({
      query: ({ id, ...data }) => ({
        url: `/availability/hours/${id}`,
        method: 'PATCH',
        data,
      }),
      invalidatesTags,
    }),
    removeHours: build.mutation({
      query: id => ({ url: `/availability/hours/${id}`, method: 'DELETE' }),
      invalidatesTags,
    }),
    addException: build.mutation({
      query: data => ({
        url: '/availability/exceptions',
        method: 'POST',
        data,
      }),
      invalidatesTags,
    }),
    removeException: build.mutation({
      query: groupId => ({
        url: `/availability/exceptions/${groupId}`,
        method: 'DELETE',
      }),
      invalidatesTags,
    }),
  }),
});

export const {
  useAddHoursMutation,
  useUpdateHoursMutation,
  useRemoveHoursMutation,
  useAddExceptionMutation,
  useRemoveExceptionMutation,
} = availabilityApi;
