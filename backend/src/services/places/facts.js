// What a resident needs to find a property and get into it.
import { lockRows, updateRow } from '../../database/rows.js';
import { notify } from '../../events/notices.js';
import { maskNewCodes } from '../../policies/masking/newCodes.js';
import { keepPastCodes, noteCodesGiven } from '../../records/codes.js';
import { refuseStaleEdit } from '../../records/edits.js';
import { attachPhotos } from '../photos.js';
import { currentStays } from '../stays/running.js';
import { announceProperty, loadProperty } from './properties.js';

const CODE_FIELDS = ['entranceCode', 'wifiPassword'];
const PHOTO_FIELDS = ['photoKey', 'entrancePhotoKey'];

function toColumns({ wayInTranslations, ...facts }) {
  const given = Object.entries(facts).filter(([, value]) => value !== undefined);
  const columns = Object.fromEntries(given.map(([field, value]) => [field, value || null]));
  if (wayInTranslations) {
    const written = Object.entries(wayInTranslations).filter(([, text]) => text);
    columns.wayInTranslations = JSON.stringify(Object.fromEntries(written));
  }
  return columns;
}

async function tellOfNewEntranceCode(call, property) {
  const stays = await currentStays(call).where('rooms.propertyId', '=', property.id).execute();
  for (const userId of new Set(stays.map((stay) => stay.userId))) {
    await notify(call, userId, {
      text: 'home.notices.entranceChanged',
      params: { property: property.name },
      link: '/home',
      mail: true,
    });
  }
}

/** Masking needs the replaced codes, and to know that those who live here now have the new ones. */
async function noteNewCodes(call, property, columns) {
  const changed = CODE_FIELDS.filter((field) => field in columns && columns[field] !== property[field]);
  if (changed.length === 0) return;
  await keepPastCodes(
    call,
    property.id,
    changed.map((field) => property[field]),
  );
  const stays = await currentStays(call).where('rooms.propertyId', '=', property.id).execute();
  for (const { userId, roomId } of stays) await noteCodesGiven(call, userId, roomId);
  await maskNewCodes(
    call,
    { propertyId: property.id },
    changed.flatMap((field) => columns[field] ?? []),
  );
}

export async function saveFacts(call, { id, clientId, base, ...facts }) {
  await lockRows(call.db, 'properties', [id]);
  const property = await loadProperty(call, id);
  const wayInTranslations = JSON.parse(property.wayInTranslations);
  refuseStaleEdit({ ...property, wayInTranslations }, { ...facts, base });
  const columns = toColumns(facts);
  if (Object.keys(columns).length === 0) return id;

  // A photo that stays may be a colleague's upload.
  const kept = PHOTO_FIELDS.map((field) => property[field]);
  const added = PHOTO_FIELDS.map((field) => columns[field]).filter((key) => key && !kept.includes(key));
  await attachPhotos(call, added, 'property', id);
  const hasNewEntranceCode = columns.entranceCode && columns.entranceCode !== property.entranceCode;
  if (hasNewEntranceCode && property.entranceCode) columns.entranceCodeChangedAt = call.now;
  await updateRow(call.db, 'properties', id, columns);
  await noteNewCodes(call, property, columns);
  await announceProperty(call, id);
  if (hasNewEntranceCode) await tellOfNewEntranceCode(call, property);
  return id;
}
