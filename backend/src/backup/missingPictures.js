/** Those of `keys` that the database still names. The others were erased or pruned while the store was read. */
export async function stillNamed(db, keys) {
  if (keys.length === 0) return [];
  const named = new Set(await pictureKeys(db));
  return keys.filter((key) => named.has(key));
}

export const pictureKeys = async (db) =>
  (await db.selectFrom('media').select('key').execute()).map(({ key }) => key);

export const describeMissing = (keys) =>
  `${keys.length} pictures that are not in the store, such as ${keys.slice(0, 5).join(', ')}`;
