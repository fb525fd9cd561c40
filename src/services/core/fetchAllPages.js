/**
 * Follows a list's cursor to its end, and answers as one page. `toItem` runs as
 * each page arrives, so that a long list never holds the screen up at once.
 */
export default async function fetchAllPages(
  http,
  { params, ...request },
  toItem = item => item,
) {
  const items = [];
  let cursor;
  do {
    const { data } = await http({ ...request, params: { ...params, cursor } });
    items.push(...data.items.map(toItem));
    cursor = data.nextCursor;
  } while (cursor);
  return { items, nextCursor: null };
}
