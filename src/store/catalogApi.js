import api from './api';

/** An entry that has no version has not been stored yet. */
function save(path, tags) {
  return {
    query: ({ id, ...data }) =>
      data.version
        ? { url: `${path}/${id}`, method: 'PATCH', data }
        : { url: path, method: 'POST', data: { id, ...data } },
    invalidatesTags: tags,
  };
}

function remove(path, tags) {
  return {
    query: id => ({ url: `${path}/${id}`, method: 'DELETE' }),
    invalidatesTags: tags,
  };
}

const catalogApi = api.injectEndpoints({
  endpoints: build => ({
    saveService: build.mutation(save('/services', ['Service', 'Appointment'])),
    removeService: build.mutation(remove('/services', ['Service'])),
    saveLocation: build.mutation(
      save('/locations', ['Location', 'Appointment']),
    ),
    removeLocation: build.mutation(remove('/locations', ['Location'])),
    saveHoliday: build.mutation(save('/holidays', ['Holiday'])),
    removeHoliday: build.mutation(remove('/holidays', ['Holiday'])),
    saveTaxRate: build.mutation(save('/tax-rates', ['TaxRate'])),
    removeTaxRate: build.mutation(remove('/tax-rates', ['TaxRate'])),
  }),
});

export const {
  useSaveServiceMutation,
  useRemoveServiceMutation,
  useSaveLocationMutation,
  useRemoveLocationMutation,
  useSaveHolidayMutation,
  useRemoveHolidayMutation,
  useSaveTaxRateMutation,
  useRemoveTaxRateMutation,
} = catalogApi;
