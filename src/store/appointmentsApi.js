import api, { pagedQuery } from './api';
import showReplyIn from './showReplyIn';

// A visit carries the names of these records, so it reloads when one of them changes.
const VISIT_TAGS = ['Appointment', 'Client', 'Service', 'Location'];

function visitMutation(query) {
  return {
    query,
    onQueryStarted: showReplyIn('getAppointment'),
    invalidatesTags: ['Appointment', 'Home', 'Task', 'Activity'],
  };
}

const appointmentsApi = api.injectEndpoints({
  endpoints: build => ({
    listAppointments: build.query({
      query: params => ({ url: '/appointments', params, allPages: true }),
      transformResponse: list => list.items,
      providesTags: VISIT_TAGS,
    }),
    listClientVisits: build.infiniteQuery({
      ...pagedQuery(({ clientId, when }) => ({
        url: `/clients/${clientId}/appointments`,
        params: { when },
      })),
      providesTags: VISIT_TAGS,
    }),
    getAppointment: build.query({
      query: id => ({ url: `/appointments/${id}` }),
      providesTags: VISIT_TAGS,
    }),
    getFreeTimes: build.query({
      query: params => ({ url: '/appointments/free-times', params }),
      transformResponse: reply => reply.starts,
      providesTags: ['Appointment', 'Availability', 'Holiday', 'Service'],
    }),
    bookAppointment: build.mutation(
      visitMutation(data => ({ url: '/appointments', method: 'POST', data })),
    ),
    changeAppointment: build.mutation(
      visitMutation(({ id, ...data }) => ({
        url: `/appointments/${id}`,
        method: 'PATCH',
        data,
      })),
    ),
    setAppointmentStatus: build.mutation(
      visitMutation(({ id, ...data }) => ({
        url: `/appointments/${id}/status`,
        method: 'POST',
        data,
      })),
    ),
    notifyClient: build.mutation({
      query: ({ id, ...data }) => ({
        url: `/appointments/${id}/notify`,
        method: 'POST',
        data,
      }),
    }),
  }),
});

export const {
  useListAppointmentsQuery,
  useListClientVisitsInfiniteQuery,
  useGetAppointmentQuery,
  useGetFreeTimesQuery,
  useBookAppointmentMutation,
  useChangeAppointmentMutation,
  useSetAppointmentStatusMutation,
  useNotifyClientMutation,
} = appointmentsApi;
