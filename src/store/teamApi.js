import api from './api';

const invalidatesTags = ['Member'];

const teamApi = api.injectEndpoints({
  endpoints: build => ({
    updateMember: build.mutation({
      query: ({ id, ...data }) => ({
        url: `/members/${id}`,
        method: 'PATCH',
        data,
      }),
      invalidatesTags,
    }),
    getOpenWork: build.query({
      query: id => ({ url: `/members/${id}/open-work` }),
      providesTags: ['Appointment', 'Note'],
      keepUnusedDataFor: 0,
    }),
    getInvites: build.query({
      query: () => ({ url: '/invites', allPages: true }),
      transformResponse: list => list.items,
      providesTags: ['Member'],
    }),
    inviteMember: build.mutation({
      query: data => ({ url: '/members', method: 'POST', data }),
      invalidatesTags,
    }),
    resendInvite: build.mutation({
      query: id => ({ url: `/invites/${id}/resend`, method: 'POST', data: {} }),
      invalidatesTags,
    }),
    withdrawInvite: build.mutation({
      query: id => ({ url: `/invites/${id}`, method: 'DELETE' }),
      invalidatesTags,
    }),
  }),
});

export const {
  useUpdateMemberMutation,
  useGetOpenWorkQuery,
  useGetInvitesQuery,
  useInviteMemberMutation,
  useResendInviteMutation,
  useWithdrawInviteMutation,
} = teamApi;
