import { formatDate } from '@chicory/domain/dates';
import useToday from '../../../hooks/useToday';
import {
  useGetHolidaysQuery,
  useGetLocationsQuery,
} from '../../../store/practiceApi';
import CatalogList from './CatalogList';

export default function HolidaysScreen() {
  const today = useToday();
  const holidays = useGetHolidaysQuery();
  const { data: locations = [] } = useGetLocationsQuery();

  const groupsOf = entries => [
    { title: 'Upcoming', entries: entries.filter(({ date }) => date >= today) },
    {
      title: 'Past',
      entries: entries.filter(({ date }) => date < today).reverse(),
      tone: 'grey',
    },
  ];

  function rowOf({ label, date, locationId }) {
    const day = formatDate(date, 'ddd, MMM D, YYYY');
    const location = locations.find(({ id }) => id === locationId);
    return {
      icon: 'calendar-remove-outline',
      label,
      hint: location ? `${day} · ${location.name}` : day,
    };
  }

  return (
    <CatalogList
      title="Holidays"
      noun="holiday"
      query={holidays}
      formRoute="HolidayForm"
      groupsOf={groupsOf}
      rowOf={rowOf}
      empty={{
        icon: 'calendar-remove-outline',
        title: 'No holidays yet',
        message: 'Add the days you are closed, so that they are not booked.',
      }}
    />
  );
}
