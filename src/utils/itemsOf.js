/** The rows of a list query, whether it came in pages or whole. */
export default function itemsOf(data) {
  if (data?.pages) {
    return data.pages.flatMap(page => page.items);
  }
  return data?.items ?? data ?? [];
}
