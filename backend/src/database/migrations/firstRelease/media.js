export async function media({ table, index }) {
  await table('media', {
    key: 'text primary key',
    uploaderId: 'text not null references users',
    bytes: 'integer not null',
    width: 'integer not null',
    height: 'integer not null',
    createdAt: 'text not null',
  });

  await table(
    'mediaLinks',
    { key: 'text not null references media', ownerKind: 'text not null', ownerId: 'text not null' },
    { key: ['key', 'ownerKind', 'ownerId'] },
  );
  await index('mediaLinks', ['ownerId'], { where: `"ownerKind" = 'person'` });
}
