import { skipToken } from '@reduxjs/toolkit/query';
import { useGetAppointmentQuery } from '../../../store/appointmentsApi';
import { useGetClientQuery } from '../../../store/clientsApi';
import {
  useGetAvailabilityQuery,
  useGetLocationsQuery,
  useGetMembersQuery,
  useGetServicesQuery,
} from '../../../store/practiceApi';
import combineQueries from '../../../utils/combineQueries';

/** All that the form starts from, loaded as if by one query. */
export default function useFormSources({ appointmentId, againId, clientId }) {
  return combineQueries({
    services: useGetServicesQuery(),
    locations: useGetLocationsQuery(),
    members: useGetMembersQuery(),
    availability: useGetAvailabilityQuery(),
    visit: useGetAppointmentQuery(appointmentId ?? againId ?? skipToken),
    client: useGetClientQuery(clientId ?? skipToken),
  });
}
