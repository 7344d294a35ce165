// Building a query takes longer than SQLite takes to run it, so the busiest ones are built once.
import { isDeepStrictEqual } from 'node:util';
import { LRUCache } from 'lru-cache';

const MOST_VARIANTS = 200;
const CHECKED_RUNS = 20;
const MISUSE = 'A prepared query can only bind its values. What shapes the query goes in its variant.';

/** `{ needsAnswer }` by SQL text, which is all that reaches a connection. */
export const preparedStatements = new LRUCache({ max: 2000 });

/** Stands for a value while its query is built. `read({ user, values })` gives the value when it runs. */
class Placeholder {
  constructor(read) {
    this.read = read;
  }

  toString() {
    throw new Error(MISUSE);
  }
}

// A placeholder is truthy, so a falsy value stays itself and gets a query of its own.
function placeholderFor(value, read) {
  if (Array.isArray(value)) return value.map((one, index) => placeholderFor(one, (run) => read(run)[index]));
  return value && new Placeholder(read);
}

const placeholdersFor = (record, part) =>
  Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, placeholderFor(value, (run) => run[part][name])]),
  );

function shapeOf(value) {
  if (Array.isArray(value)) return `[${value.length} ${value.map(shapeOf)}]`;
  return value ? '?' : String(value);
}

function keyOf(record) {
  let key = '';
  for (const name in record) key += ` ${name}=${shapeOf(record[name])}`;
  return key;
}

/**
 * Turns `build({ db, user }, values, variant)`, which gives a query, into a function of the same arguments that
 * runs it and gives `{ rows, numAffectedRows }`. `build` may branch on `variant`, on the user's role and language,
 * on whether a value is truthy and on how long a list is. To catch any other branch, the first runs also build the
 * query from the real values, and throw if it differs.
 */
export function prepared(build, statement = { needsAnswer: true }) {
  const byDialect = new WeakMap();

  function compile({ db, user }, values, variant) {
    const standIn = user && { ...placeholdersFor(user, 'user'), role: user.role, language: user.language };
    return build({ db, user: standIn }, placeholdersFor(values, 'values'), variant).compile();
  }

  return async ({ db, user }, values, variant) => {
    const { adapter } = db.getExecutor();
    if (!byDialect.has(adapter)) byDialect.set(adapter, new LRUCache({ max: MOST_VARIANTS }));
    const cache = byDialect.get(adapter);
    const key = `${user?.role} ${user?.language}${keyOf(user)} ${JSON.stringify(variant)}${keyOf(values)}`;
    if (!cache.has(key)) cache.set(key, { query: compile({ db, user }, values, variant), runs: 0 });
    const cached = cache.get(key);

    const parameters = cached.query.parameters.map((one) =>
      one instanceof Placeholder ? one.read({ user, values }) : one,
    );
    if (cached.runs++ < CHECKED_RUNS) {
      const direct = build({ db, user }, values, variant).compile();
      if (direct.sql !== cached.query.sql || !isDeepStrictEqual(direct.parameters, parameters))
        throw new Error(MISUSE);
    }
    if (statement) preparedStatements.set(cached.query.sql, statement);
    return db.executeQuery({ ...cached.query, parameters });
  };
}

/** `prepared`, for a write whose result nobody reads. A transaction on PostgreSQL goes on without waiting for it. */
export const preparedWrite = (build) => prepared(build, { needsAnswer: false });

/** `prepared`, but planned anew for each run: PostgreSQL's one plan for all companies would read a large one's every row. */
export const preparedWithoutPlan = (build) => prepared(build, null);

const insert = preparedWrite(({ db }, row, table) => db.insertInto(table).values(row));

export const insertRow = ({ db }, table, row) => insert({ db }, row, table);
