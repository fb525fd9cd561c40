import api from './api';

const homeApi = api.injectEndpoints({
  endpoints: build => ({
    getHome: build.query({
      query: () => ({ url: '/home' }),
      providesTags: ['Home'],
    }),
  }),
});

export const { useGetHomeQuery } = homeApi;
