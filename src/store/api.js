import { createApi } from '@reduxjs/toolkit/query/react';
import baseQuery from './baseQuery';

/** Each area adds its endpoints to this, in a file of its own. */
const api = createApi({
  baseQuery,
  tagTypes: [
    'Activity',
    'Appointment',
    'Availability',
    'Client',
    'Holiday',
    'Home',
    'IntakeForm',
    'Invoice',
    'Location',
    'Member',
    'Message',
    'Note',
    'NoteTemplate',
    'NotificationPreference',
    'ScribeJob',
    'Service',
    'Task',
    'TaxRate',
    'VideoRoom',
  ],
  invalidationBehavior: 'immediately',
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

export default api;

/** The options of an infinite query over a list of `{items, nextCursor}`. */
export function pagedQuery(toRequest) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: page => page.nextCursor,
    },
    query({ queryArg, pageParam }) {
      const { params, ...request } = toRequest(queryArg);
      return {
        ...request,
        params: { ...params, cursor: pageParam ?? undefined },
      };
    },
  };
}
