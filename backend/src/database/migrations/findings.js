const addColumns = async (run, table, columns) => {
  for (const [name, definition] of Object.entries(columns))
    await run(`alter table "${table}" add column "${name}" ${definition}`);
};

async function addFindings({ table, index }) {
  const statement = {
    id: 'text primary key',
    stayId: 'text not null references stays',
    comment: 'text',
    photoKeys: 'text not null',
    byUserId: 'text not null references users',
    writtenAt: 'text',
    at: 'text not null',
  };
  await table('findings', {
    ...statement,
    inspectionId: 'text not null references inspections',
    itemId: 'text not null',
    condition: 'text not null',
    withdrawnAt: 'text',
    withdrawnBy: 'text references users',
    withdrawReason: 'text',
  });
  await index('findings', ['stayId']);

  await table('findingResponses', {
    ...statement,
    clientId: 'text',
    findingId: 'text not null references findings',
    agrees: 'integer not null',
  });
  await index('findingResponses', ['stayId']);

  // What became of each move-out that was approved together with others, for the reply to a repeat.
  await table(
    'approvalOutcomes',
    { batchId: 'text not null', stayId: 'text not null references stays', outcome: 'text not null' },
    { key: ['batchId', 'stayId'] },
  );
}

function tallyStoredMoveOuts({ run, engine }) {
  const ofRound = `from "moveOutAnswers" as answers
    where answers."stayId" = cases."stayId" and answers.round = cases.round`;
  const keys = engine === 'postgres' ? 'answers."photoKeys"::json' : 'answers."photoKeys"';
  return run(`update cases set
    "exceptionCount" = (select count(distinct "itemId") ${ofRound} and (condition <> 'ok' or dispute is not null)),
    "damagedCount" = (select count(*) ${ofRound} and "isLate" = 0 and condition = 'damaged'),
    "missingCount" = (select count(*) ${ofRound} and "isLate" = 0 and condition = 'missing'),
    "photoCount" = (select coalesce(sum(json_array_length(${keys})), 0) ${ofRound} and "isLate" = 0),
    "skippedPhotoCount" = 0,
    "findingCount" = 0,
    "disputedFindingCount" = 0,
    "inspectedAt" = (select max("at") from inspections where inspections."stayId" = cases."stayId"),
    "leavesAt" = (
      select case when substr(rounds."leavesAt", 1, 10) <= stays."end" then rounds."leavesAt" else stays."end" end
      from stays
      left join "moveOutRounds" as rounds on rounds."stayId" = stays.id and rounds.round = cases.round
        and coalesce(rounds.decision, '') <> 'withdrawn'
      where stays.id = cases."stayId"
    )
    where type = 'move_out'`);
}

async function indexDamage({ run, index }) {
  const where = '"findingCount" > 0';
  await index('cases', ['activityAt', 'id'], { where, name: 'cases_damage' });
  await index('cases', ['companyId', 'activityAt', 'id'], { where, name: 'cases_company_damage' });
  await run('drop index cases_tally');
  await index('cases', ['overdue', 'propertyId', 'type', 'companyId'], {
    where: `"isOpen" = 1 and type <> 'door_code' and (status <> 'draft' or overdue = 1 or ${where})`,
    name: 'cases_tally',
  });
}

export async function findings(tools) {
  const { run } = tools;
  await addFindings(tools);
  await addColumns(run, 'checklistItems', { photoWanted: 'integer not null default 0' });
  await addColumns(run, 'checklistTemplates', {
    photoWantedIds: `text not null default '[]'`,
    // By wording, what a renamed item has been called.
    formerNames: `text not null default '{}'`,
  });
  await addColumns(run, 'moveOutAnswers', { writtenAt: 'text' });
  await addColumns(run, 'moveInNotes', { writtenAt: 'text' });
  // Only an itemised inspection without findings has found nothing: any other may tell of damage in its comment.
  await addColumns(run, 'inspections', {
    clientId: 'text',
    writtenAt: 'text',
    isItemised: 'integer not null default 0',
  });
  await addColumns(run, 'moveOutRounds', {
    writtenAt: 'text',
    submittedByName: 'text',
    stayStart: 'text',
    stayEnd: 'text',
    withdrawnFor: 'text',
  });
  await addColumns(run, 'cases', {
    damagedCount: 'integer',
    missingCount: 'integer',
    photoCount: 'integer',
    skippedPhotoCount: 'integer',
    findingCount: 'integer',
    disputedFindingCount: 'integer',
    inspectedAt: 'text',
    leavesAt: 'text',
  });
  await tallyStoredMoveOuts(tools);
  await indexDamage(tools);

  await run(`update "moveOutRounds" set "submittedByName" =
    (select name from users where users.id = "submittedBy" and "erasedAt" is null)`);
  // Opening a move-out early used to store its checklist, before there was anything to hold to it.
  await run(`delete from "stayChecklists" where not exists (
    select 1 from "moveOutAnswers" as kept where kept."stayId" = "stayChecklists"."stayId"
    union all select 1 from "moveInNotes" as kept where kept."stayId" = "stayChecklists"."stayId"
    union all select 1 from "moveOutRounds" as kept
      where kept."stayId" = "stayChecklists"."stayId" and "submittedAt" is not null
  )`);
}
