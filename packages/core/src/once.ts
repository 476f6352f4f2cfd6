/** Makes something, such as a prepared query, once for each database. */
export function oncePerDatabase<Db extends object, Made>(
  make: (db: Db) => Made
) {
  const made = new WeakMap<Db, Made>();
  return (db: Db) => {
    const found = made.get(db) ?? make(db);
    made.set(db, found);
    return found;
  };
}
