import api from './api';

const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    getNotificationPreferences: build.query({
      query: () => ({ url: '/notification-preferences' }),
      providesTags: ['NotificationPreference'],
    }),
    setNotificationPreference: build.mutation({
      query: data => ({
        url: '/notification-preferences',
        method: 'PATCH',
        data,
      }),
      // The switch moves at once, and moves back if the change fails.
      onQueryStarted(
        { event, channel, enabled },
        { dispatch, queryFulfilled },
      ) {
        const moved = dispatch(
          notificationsApi.util.updateQueryData(
            'getNotificationPreferences',
            undefined,
            ({ events }) => {
              events.find(row => row.event === event)[channel] = enabled;
            },
          ),
        );
        queryFulfilled.catch(moved.undo);
      },
    }),
    setTextNumber: build.mutation({
      query: data => ({
        url: '/notification-preferences/phone',
        method: 'PUT',
        data,
      }),
      invalidatesTags: ['NotificationPreference'],
    }),
  }),
});

export const {
  useGetNotificationPreferencesQuery,
  useSetNotificationPreferenceMutation,
  useSetTextNumberMutation,
} = notificationsApi;
