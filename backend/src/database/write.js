// A `call` is what every service takes first: { db, user, now, today, settings, store }.
// Inside a write, `db` is the transaction and `afterCommit` collects what must wait for it.
import { dateIn } from '@tenant-housing/common/rules/dates';
import { Refusal } from '../errors.js';
import { prepared, preparedWrite } from './prepared.js';
import { newId } from './rows.js';

export function startCall({ database, clock, settings, store }, user = null) {
  const now = clock().toISOString();
  return { db: database.db, user, now, today: dateIn(settings.timeZone, now), settings, store };
}

/** Runs `work(call)` in a transaction. It may await the database only: other writes wait behind it. */
export async function transact(runtime, user, work) {
  let call;
  const result = await runtime.database.transact((db) => {
    call = { ...startCall(runtime, user), db, afterCommit: [] };
    return work(call);
  });
  for (const effect of call.afterCommit) effect(runtime);
  return result;
}

const ofWrite = (user, clientId) => (eb) => eb.and({ userId: user.id, clientId });

const findWrite = prepared(({ db, user }, { clientId }) =>
  db.selectFrom('writes').select(['operation', 'recordId', 'stepDropped']).where(ofWrite(user, clientId)),
);

const claimWrite = prepared(({ db, user }, write) =>
  db
    .insertInto('writes')
    .values({ userId: user.id, ...write })
    .onConflict((conflict) => conflict.doNothing()),
);

const noteOutcome = preparedWrite(({ db, user }, { clientId, ...outcome }) =>
  db.updateTable('writes').set(outcome).where(ofWrite(user, clientId)),
);

/** The earlier write that used this `clientId`, if there is one. */
export async function earlierWrite(call, { clientId, operation }) {
  const [write] = (await findWrite(call, { clientId })).rows;
  if (write && write.operation !== operation) throw new Refusal('client_id_reused');
  return write;
}

/**
 * A write that happens once however often it is sent. `run` gives the id of its record, and `load` reads
 * that record through its policy. No reply is stored, since a reply may hold a door code.
 * With `createsRecord`, `run` finds that id in `call.newRecordId`, which saves storing it afterwards.
 */
export const writeOnce = (runtime, user, { clientId, operation, createsRecord, run, load }) =>
  transact(runtime, user, async (call) => {
    const newRecordId = createsRecord ? newId() : undefined;
    const claim = await claimWrite(call, { clientId, operation, recordId: newRecordId });
    if (!claim.numAffectedRows) {
      const { recordId, stepDropped } = await earlierWrite(call, { clientId, operation });
      return { repeated: true, stepDropped, record: await load(call, recordId) };
    }

    Object.assign(call, { clientId, newRecordId });
    const recordId = await run(call);
    const stepDropped = call.stepDropped ? 1 : 0;
    if ((recordId && recordId !== newRecordId) || stepDropped)
      await noteOutcome(call, { clientId, recordId, stepDropped });
    return { repeated: false, stepDropped, record: await load(call, recordId) };
  });
