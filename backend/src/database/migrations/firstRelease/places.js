export async function places({ table, index }) {
  await table('properties', {
    id: 'text primary key',
    name: 'text not null',
    city: 'text not null',
    sortKey: 'text not null',
    searchText: 'text not null',
    address: 'text',
    wayIn: 'text',
    wayInTranslations: `text not null default '{}'`,
    entranceCode: 'text',
    wifiName: 'text',
    wifiPassword: 'text',
    photoKey: 'text',
    entrancePhotoKey: 'text',
    archivedAt: 'text',
    createdAt: 'text not null',
  });
  // Being unique, it lets a list of rooms go property by property and stop at the end of its page.
  await index('properties', ['sortKey', 'id'], { unique: true });

  await table('rooms', {
    id: 'text primary key',
    propertyId: 'text not null references properties',
    label: 'text not null',
    sortKey: 'text not null',
    searchText: 'text not null',
    contractCompanyId: 'text references companies',
    doorCode: 'text not null',
    doorCodeChangedAt: 'text',
    archivedAt: 'text',
    createdAt: 'text not null',
  });
  await index('rooms', ['propertyId', 'label'], { unique: true });
  await index('rooms', ['propertyId', 'sortKey', 'id']);
  await index('rooms', ['contractCompanyId', 'propertyId', 'sortKey', 'id']);
}
