import {
  useGetHolidaysQuery,
  useGetLocationsQuery,
} from '../../store/practiceApi';

/** The holidays on these dates. The `title` of one that closes a single location names it. */
export default function useHolidays(dates) {
  const { data: holidays = [] } = useGetHolidaysQuery();
  const { data: locations = [] } = useGetLocationsQuery();

  return holidays
    .filter(({ date }) => dates.includes(date))
    .map(holiday => {
      const place = locations.find(({ id }) => id === holiday.locationId);
      const title = place ? `${holiday.label} (${place.name})` : holiday.label;
      return { ...holiday, title };
    });
}
