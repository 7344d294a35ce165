// Building a query takes longer than SQLite takes to run it, so the busiest ones are built once.
import { LRUCache } from 'lru-cache';

const MOST_VARIANTS = 200;

/** Stands for a value while its query is built. `read(user, values)` gives the value when it runs. */
class Slot {
  constructor(read) {
    this.read = read;
  }

  toString() {
    throw new Error('A prepared query can only bind its values. What shapes the query goes in its variant.');
  }
}

function slotFor(name, value) {
  if (Array.isArray(value)) return value.map((_, index) => new Slot((user, values) => values[name][index]));
  return value === undefined ? undefined : new Slot((user, values) => values[name]);
}

const slotsFor = (values) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, slotFor(name, value)]));

const standInFor = ({ role, language }) =>
  new Proxy(
    { role, language },
    { get: (known, name) => (name in known ? known[name] : new Slot((user) => user[name])) },
  );

function keyOf(user, values, variant) {
  let key = `${user?.role} ${user?.language} ${JSON.stringify(variant)}`;
  for (const name in values) {
    if (values[name] !== undefined)
      key += ` ${name}${Array.isArray(values[name]) ? values[name].length : ''}`;
  }
  return key;
}

/**
 * Turns `build({ db, user }, values, variant)`, which gives a query, into a function of the same arguments that
 * runs it and gives `{ rows, numAffectedRows }`. `build` may branch on `variant`, on the user's role and language,
 * on which values are undefined and on how long a list is. All else it gets as slots, which it can only bind.
 */
export function prepared(build) {
  const byDialect = new WeakMap();
  return async ({ db, user }, values, variant) => {
    const { adapter } = db.getExecutor();
    if (!byDialect.has(adapter)) byDialect.set(adapter, new LRUCache({ max: MOST_VARIANTS }));
    const queries = byDialect.get(adapter);
    const key = keyOf(user, values, variant);
    let query = queries.get(key);
    if (!query) {
      query = (await build({ db, user: user && standInFor(user) }, slotsFor(values), variant)).compile();
      queries.set(key, query);
    }
    const parameters = query.parameters.map((one) => (one instanceof Slot ? one.read(user, values) : one));
    return db.executeQuery({ ...query, parameters });
  };
}

const insert = prepared(({ db }, row, table) => db.insertInto(table).values(row));

export const insertRow = ({ db }, table, row) => insert({ db }, row, table);
