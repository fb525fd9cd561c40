/** Several queries, by name, as one whose `data` has those names. Skipped ones are not waited for. */
export default function combineQueries(queries) {
  const missing = Object.values(queries).filter(
    query => !query.isUninitialized && !query.data,
  );
  if (missing.length > 0) {
    return {
      error: missing.find(query => query.error)?.error,
      refetch: () => Promise.all(missing.map(query => query.refetch())),
    };
  }
  const entries = Object.entries(queries).map(([name, { data }]) => [
    name,
    data,
  ]);
  return { data: Object.fromEntries(entries) };
}
