import { fold } from '@tenant-housing/common/text/fold';

const NEW_COLUMNS = {
  cases: {
    writtenAt: 'text',
    // Why it has its status, where that status alone would mislead.
    reason: 'text',
    lockOut: 'integer not null default 0',
    escalatedAt: 'text',
    // The latest activity by anyone other than `activityBy`.
    priorAt: 'text',
    priorRevision: 'integer',
    // Set while the latest activity is a comment.
    commenterId: 'text',
    // The time of the latest internal note.
    noteAt: 'text',
    unansweredSince: 'text',
    // The role of whoever has waited longest for staff's answer.
    askedBy: 'text',
    chased: 'integer not null default 0',
  },
  statusEvents: {
    writtenAt: 'text',
    reason: 'text',
    internal: 'integer not null default 0',
    // The step that came too late to be taken.
    droppedStep: 'text',
    searchText: `text not null default ''`,
  },
  caseReads: { noteAt: `text not null default ''` },
};

const latestEvent = (condition) => `(
  select max(at) from "statusEvents" as event left join users on users.id = event."byUserId"
  where event."targetId" = cases.id and ${condition}
)`;

async function fillCases({ run }) {
  await run(`update cases set "lockOut" = 1, "escalatedAt" = "createdAt"
    where urgent = 1 and "serviceType" = 'keys' and "stayId" is not null`);
  await run(
    `update cases set "scheduledDate" = null where status = 'cancelled' and "scheduledDate" is not null`,
  );

  const answeredAt = latestEvent(`role = 'staff' and event."from" is not null and (comment is not null
    or event."scheduledDate" is not null or (event."from" <> event."to" and event."to" <> 'seen'))`);
  await run(`update cases set "unansweredSince" = coalesce(${answeredAt}, "createdAt"), "askedBy" = (
      select role from "statusEvents" as asking join users on users.id = asking."byUserId"
      where asking."targetId" = cases.id and role <> 'staff' and asking.at > coalesce(${answeredAt}, '')
      order by asking.at limit 1
    ) where "isOpen" = 1 and type in ('defect', 'request')`);
}

async function foldComments({ db }) {
  const comments = await db
    .selectFrom('statusEvents')
    .leftJoin('users', 'users.id', 'byUserId')
    .select(['statusEvents.id', 'comment'])
    .where('comment', 'is not', null)
    .where('erasedAt', 'is', null)
    .execute();
  for (const { id, comment } of comments)
    await db
      .updateTable('statusEvents')
      .set({ searchText: fold(comment) })
      .where('id', '=', id)
      .execute();
}

async function indexComments({ run }) {
  const index = 'wordIndex_statusEvents';
  const options = `content = '', columnsize = 0, tokenize = 'trigram case_sensitive 1'`;
  for (const statement of [
    `create virtual table ${index} using fts5 (text, ${options})`,
    `create virtual table ${index}_trigrams using fts5vocab (${index}, instance)`,
    `insert into ${index} (${index}, rank) values ('secure-delete', 1)`,
    `insert into "wordIndexProgress" values ('statusEvents', 0)`,
    `create trigger ${index}_change after update of "searchText" on "statusEvents"
      when new."searchText" <> old."searchText"
        and old.rowid <= (select "lastRowid" from "wordIndexProgress" where source = 'statusEvents')
      begin
        insert into ${index} (${index}, rowid, text) values ('delete', old.rowid, old."searchText" || '  ');
        insert into ${index} (rowid, text) values (new.rowid, new."searchText" || '  ');
      end`,
  ])
    await run(statement);
}

// Cases without a room, internal notes, chasing, live lock-outs and search in comments.
export async function conversations(tools) {
  const { engine, index, run } = tools;
  for (const column of ['roomId', 'propertyId'])
    await run(`alter table cases alter column "${column}" drop not null`);
  for (const [table, columns] of Object.entries(NEW_COLUMNS)) {
    for (const [column, definition] of Object.entries(columns)) {
      const type = engine === 'postgres' ? definition.replace('text', 'text collate "C"') : definition;
      await run(`alter table "${table}" add column "${column}" ${type}`);
    }
  }
  await fillCases(tools);
  await foldComments(tools);
  if (engine === 'sqlite') await indexComments(tools);
  await index('cases', ['noteAt', 'activityAt'], { where: '"noteAt" is not null' });
  await index('cases', ['activityAt', 'id'], {
    where: '"isOpen" = 1 and (urgent = 1 or chased = 1)',
    name: 'cases_raised',
  });
}
