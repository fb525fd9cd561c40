import api, { pagedQuery } from './api';

const tasksApi = api.injectEndpoints({
  endpoints: build => ({
    listTasks: build.infiniteQuery({
      ...pagedQuery(params => ({ url: '/tasks', params })),
      providesTags: ['Task'],
    }),
    addTask: build.mutation({
      query: data => ({ url: '/tasks', method: 'POST', data }),
      invalidatesTags: ['Task', 'Home'],
    }),
    setTaskDone: build.mutation({
      query: ({ id, ...data }) => ({
        url: `/tasks/${id}`,
        method: 'PATCH',
        data,
      }),
      invalidatesTags: ['Task', 'Home'],
    }),
  }),
});

export const {
  useListTasksInfiniteQuery,
  useAddTaskMutation,
  useSetTaskDoneMutation,
} = tasksApi;
