export async function documents({ table, index }) {
  await table('documents', {
    id: 'text primary key',
    propertyId: 'text not null references properties',
    version: 'integer not null',
    archivedAt: 'text',
    createdAt: 'text not null',
  });
  await index('documents', ['propertyId']);

  await table('documentTexts', {
    documentId: 'text not null references documents',
    version: 'integer not null',
    language: 'text not null',
    isOriginal: 'integer not null',
    publishedAt: 'text not null',
    title: 'text not null',
    bodyMarkdown: 'text not null',
  });
  await index('documentTexts', ['documentId', 'version', 'language'], { unique: true });

  await table('signatures', {
    id: 'text primary key',
    documentId: 'text not null references documents',
    documentVersion: 'integer not null',
    language: 'text not null',
    userId: 'text not null references users',
    // Null once the person is erased.
    imageKey: 'text',
    issuedBy: 'text references users',
    signedAt: 'text not null',
    createdAt: 'text not null',
  });
  await index('signatures', ['userId', 'documentId', 'documentVersion'], { unique: true });
  await index('signatures', ['documentId', 'signedAt']);
}
