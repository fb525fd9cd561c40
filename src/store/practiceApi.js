import api from './api';

function wholeList(url, tag) {
  return {
    query: () => ({ url, allPages: true }),
    transformResponse: list => list.items,
    providesTags: [tag],
  };
}

const practiceApi = api.injectEndpoints({
  endpoints: build => ({
    getServices: build.query(wholeList('/services', 'Service')),
    getLocations: build.query(wholeList('/locations', 'Location')),
    getHolidays: build.query(wholeList('/holidays', 'Holiday')),
    getTaxRates: build.query(wholeList('/tax-rates', 'TaxRate')),
    getMembers: build.query(wholeList('/members', 'Member')),
    getAvailability: build.query({
      query: () => ({ url: '/availability' }),
      providesTags: ['Availability'],
    }),
  }),
});

export const {
  useGetServicesQuery,
  useGetLocationsQuery,
  useGetHolidaysQuery,
  useGetTaxRatesQuery,
  useGetMembersQuery,
  useGetAvailabilityQuery,
} = practiceApi;
