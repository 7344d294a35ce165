// A move-out's status lives on its case. These tables hold its evidence.
export async function moveOuts({ table, index }) {
  await table('stayChecklists', {
    stayId: 'text primary key references stays',
    items: 'text not null',
    storedAt: 'text not null',
  });

  // A round gets its row when it ends for the resident: by Submit, or by being withdrawn.
  await table(
    'moveOutRounds',
    {
      stayId: 'text not null references stays',
      round: 'integer not null',
      submittedAt: 'text',
      submittedBy: 'text references users',
      leavesAt: 'text',
      decision: 'text',
      decidedAt: 'text',
      decidedBy: 'text references users',
      // The staff member whose hand-issued code opened the decider's session.
      issuedBy: 'text references users',
      note: 'text',
      flaggedItemIds: `text not null default '[]'`,
    },
    { key: ['stayId', 'round'] },
  );

  await table('moveOutAnswers', {
    id: 'text primary key',
    stayId: 'text not null references stays',
    round: 'integer not null',
    itemId: 'text not null',
    condition: 'text not null',
    comment: 'text',
    dispute: 'text',
    photoKeys: 'text not null',
    // It arrived after its round had ended, and stands beside that round's answer.
    isLate: 'integer not null default 0',
    byUserId: 'text not null references users',
    at: 'text not null',
  });
  await index('moveOutAnswers', ['stayId', 'round']);

  await table('moveInNotes', {
    id: 'text primary key',
    stayId: 'text not null references stays',
    itemId: 'text not null',
    comment: 'text',
    photoKeys: 'text not null',
    isLate: 'integer not null',
    at: 'text not null',
  });
  await index('moveInNotes', ['stayId']);

  await table('inspections', {
    id: 'text primary key',
    stayId: 'text not null references stays',
    comment: 'text not null',
    photoKeys: 'text not null',
    byUserId: 'text not null references users',
    at: 'text not null',
  });
  await index('inspections', ['stayId']);

  await table(
    'moveOutDefects',
    {
      stayId: 'text not null references stays',
      itemId: 'text not null',
      defectId: 'text not null references cases',
    },
    { key: ['stayId', 'itemId'] },
  );
}
