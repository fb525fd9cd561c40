import { skipToken } from '@reduxjs/toolkit/query';
import { useGetAppointmentQuery } from '../../../store/appointmentsApi';
import { useGetClientQuery } from '../../../store/clientsApi';
import {
  useGetAvailabilityQuery,
  useGetLocationsQuery,
  useGetMembersQuery,
  useGetServicesQuery,
} from '../../../store/practiceApi';

/** All that the form starts from, loaded as if by one query. */
export default function useFormSources({ appointmentId, againId, clientId }) {
  const queries = Object.entries({
    services: useGetServicesQuery(),
    locations: useGetLocationsQuery(),
    members: useGetMembersQuery(),
    availability: useGetAvailabilityQuery(),
    visit: useGetAppointmentQuery(appointmentId ?? againId ?? skipToken),
    client: useGetClientQuery(clientId ?? skipToken),
  });
  const missing = queries
    .map(([, query]) => query)
    .filter(query => !query.isUninitialized && !query.data);

  if (missing.length > 0) {
    return {
      error: missing.find(query => query.error)?.error,
      refetch: () => Promise.all(missing.map(query => query.refetch())),
    };
  }
  return {
    data: Object.fromEntries(queries.map(([name, { data }]) => [name, data])),
  };
}
