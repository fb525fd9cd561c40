import api, { pagedQuery } from './api';

const activityApi = api.injectEndpoints({
  endpoints: build => ({
    listActivity: build.infiniteQuery({
      ...pagedQuery(() => ({ url: '/activity' })),
      providesTags: ['Activity'],
    }),
  }),
});

export const { useListActivityInfiniteQuery } = activityApi;
