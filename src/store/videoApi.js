import api, { pagedQuery } from './api';

const videoApi = api.injectEndpoints({
  endpoints: build => ({
    listVideoRooms: build.infiniteQuery({
      ...pagedQuery(params => ({ url: '/video-rooms', params })),
      providesTags: ['VideoRoom'],
    }),
    getVideoRoom: build.query({
      query: id => ({ url: `/video-rooms/${id}` }),
      providesTags: ['VideoRoom'],
    }),
    openVideoRoom: build.mutation({
      query: data => ({ url: '/video-rooms', method: 'POST', data }),
      invalidatesTags: ['VideoRoom', 'Appointment', 'Message'],
    }),
    sendVideoLink: build.mutation({
      query: ({ roomId, messageId }) => ({
        url: `/video-rooms/${roomId}/send-link`,
        method: 'POST',
        data: { messageId },
      }),
      invalidatesTags: ['Message'],
    }),
    endVideoRoom: build.mutation({
      query: id => ({
        url: `/video-rooms/${id}/end`,
        method: 'POST',
        data: {},
      }),
      invalidatesTags: ['VideoRoom', 'Home'],
    }),
  }),
});

export const {
  useListVideoRoomsInfiniteQuery,
  useGetVideoRoomQuery,
  useOpenVideoRoomMutation,
  useSendVideoLinkMutation,
  useEndVideoRoomMutation,
} = videoApi;
