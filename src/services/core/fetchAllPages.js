/** Follows a list's cursor to its end, and answers as one page. */
export default async function fetchAllPages(http, { params, ...request }) {
  const items = [];
  let cursor;
  do {
    const { data } = await http({ ...request, params: { ...params, cursor } });
    items.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return { items, nextCursor: null };
}
