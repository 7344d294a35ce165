import { zipStream } from '../../exports/zip.js';
import { pictureName } from '../../media/store.js';
import { loadPerson } from './directory.js';

/** For each table, the column that makes a row this person's. */
const OWN_ROWS = {
  invites: 'userId',
  stays: 'userId',
  cases: 'reporterId',
  statusEvents: 'byUserId',
  messages: 'threadUserId',
  signatures: 'userId',
  notices: 'userId',
  timeEntries: 'staffId',
};
const ROWS_OF_OWN_STAYS = [
  'stayChanges',
  'awayPeriods',
  'moveInNotes',
  'moveOutRounds',
  'moveOutAnswers',
  'inspections',
  'findings',
  'findingResponses',
];
const PROFILE_FIELDS = [
  'id',
  'name',
  'formerNames',
  'email',
  'formerEmails',
  'phone',
  'role',
  'companyName',
  'language',
  'createdAt',
  'activatedAt',
  'deactivatedAt',
];

async function recordsOf({ db }, person) {
  const records = { person: Object.fromEntries(PROFILE_FIELDS.map((field) => [field, person[field]])) };
  for (const [table, column] of Object.entries(OWN_ROWS)) {
    records[table] = await db.selectFrom(table).selectAll().where(column, '=', person.id).execute();
  }
  // That staff have made internal notes is theirs alone to know.
  records.cases = records.cases.map(({ noteAt, ...record }) => record);
  const ownStays = db.selectFrom('stays').where('userId', '=', person.id);
  for (const table of ROWS_OF_OWN_STAYS) {
    records[table] = await db
      .selectFrom(table)
      .selectAll()
      .where('stayId', 'in', ownStays.select('id'))
      .execute();
  }
  records.rooms = await db
    .selectFrom('rooms')
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .select(['rooms.id', 'label', 'properties.name as property', 'city'])
    .where('rooms.id', 'in', ownStays.select('roomId'))
    .execute();
  return records;
}

/** All that is held about a person, as a ZIP of data.json and the pictures that they uploaded. */
export async function exportPerson(call, { id }) {
  const records = await recordsOf(call, await loadPerson(call, id));
  const uploads = await call.db.selectFrom('media').select('key').where('uploaderId', '=', id).execute();

  async function* files() {
    yield ['data.json', Buffer.from(JSON.stringify(records, null, 2))];
    for (const { key } of uploads) {
      const picture = await call.store.get(pictureName(key));
      if (picture) yield [`pictures/${pictureName(key)}`, picture];
    }
  }
  return { fileName: `person-${id}.zip`, content: zipStream(files()) };
}
