export async function checklists({ table, index }) {
  // Never changed, and shared by every room and template that words an item in the same way.
  await table('checklistWordings', {
    id: 'text primary key',
    area: 'text not null',
    label: 'text not null',
    translations: 'text not null',
  });

  await table('checklistTemplates', {
    id: 'text primary key',
    name: 'text not null',
    wordingIds: 'text not null',
    isDefault: 'integer not null default 0',
    removedAt: 'text',
    createdAt: 'text not null',
  });

  await table('checklistItems', {
    id: 'text primary key',
    roomId: 'text not null references rooms',
    wordingId: 'text not null references "checklistWordings"',
    position: 'integer not null',
    // When the item was last found damaged or missing. A photo from before then needs a retake.
    changedAt: 'text',
    retiredAt: 'text',
    createdAt: 'text not null',
  });
  await index('checklistItems', ['roomId']);

  await table('referencePhotos', {
    id: 'text primary key',
    itemId: 'text not null references "checklistItems"',
    roomId: 'text not null',
    key: 'text not null references media',
    takenAt: 'text not null',
    // The operator's calendar date of `takenAt`, to compare with a stay's dates.
    takenOn: 'text not null',
    createdAt: 'text not null',
  });
  await index('referencePhotos', ['itemId', 'takenAt']);

  // Counted again at each change to a room's checklist, so that no list has to read the items.
  await table('checklistCounts', {
    roomId: 'text primary key references rooms',
    itemCount: 'integer not null',
    missingCount: 'integer not null',
    retakeCount: 'integer not null',
  });
}
