/** Matches the address of one record, such as /clients/<id>. */
export const recordUrl = collection =>
  new RegExp(`^${collection}/[0-9a-f-]{36}$`);

export const idIn = url => url.split('/')[2];

/** In the server's order, where the id settles a tie. */
export function sortBy(records, field) {
  const comesFirst = (one, other) =>
    one[field] === other[field] ? one.id < other.id : one[field] < other[field];
  return [...records].sort((one, other) => (comesFirst(one, other) ? -1 : 1));
}

export function isSameList(one, other) {
  const isSame = (record, index) =>
    record === other[index] ||
    JSON.stringify(record) === JSON.stringify(other[index]);
  return one.length === other.length && one.every(isSame);
}

export function groupBy(records, keyOf) {
  const groups = {};
  for (const record of records) {
    const key = keyOf(record);
    groups[key] ??= [];
    groups[key].push(record);
  }
  return groups;
}

/** Each unbroken run of the items that match. */
export function runsOf(items, matches) {
  const runs = [[]];
  for (const item of items) {
    if (matches(item)) {
      runs.at(-1).push(item);
    } else {
      runs.push([]);
    }
  }
  return runs.filter(run => run.length > 0);
}
