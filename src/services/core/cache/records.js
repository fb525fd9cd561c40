/** Matches the address of one record, such as /clients/<id>. */
export const recordUrl = collection =>
  new RegExp(`^${collection}/[0-9a-f-]{36}$`);

export const idIn = url => url.split('/').pop();

export const without = (records, id) =>
  records.filter(record => record.id !== id);

/** Known records keep their place, and new ones go last. */
export function mergeById(records, newer) {
  const entries = [...records, ...newer].map(record => [record.id, record]);
  return [...new Map(entries).values()];
}
