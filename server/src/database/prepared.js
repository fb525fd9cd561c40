/**
 * Builds a query once and has PostgreSQL parse it once. `build(db)` uses
 * `sql.placeholder` for what varies; the result runs as `query(db, values)`.
 */
export function prepared(name, build) {
  const queries = new WeakMap();
  return (db, values) => {
    if (!queries.has(db)) {
      queries.set(db, build(db).prepare(name));
    }
    return queries.get(db).execute(values);
  };
}
