// Finds what people typed in any record, by the names of its fields, with who typed it and about which place.

const BY_AUTHOR = ['byUserId'];
const BY_REPORTER = ['byUserId', 'reporterId'];

/** For each field, those beside it that may name its author. `<field>By` always comes first. */
const AUTHOR_FIELDS = new Map(
  Object.entries({
    text: BY_REPORTER,
    location: BY_REPORTER,
    summary: BY_REPORTER,
    note: ['decidedBy', ...BY_REPORTER],
    returnNote: ['decidedBy'],
    comment: BY_AUTHOR,
    dispute: BY_AUTHOR,
  }),
);
const NOT_TYPED = ['searchText', 'closeReason'];

const isTyped = (field) =>
  AUTHOR_FIELDS.has(field) || (/(Text|Comment|Note|Reason)$/.test(field) && !NOT_TYPED.includes(field));

const authorOf = (record, field) =>
  [`${field}By`, ...(AUTHOR_FIELDS.get(field) ?? [])].map((name) => record[name]).find(Boolean);

function placeOf({ roomId, stayId, targetId, propertyId }) {
  if (roomId) return { table: 'rooms', id: roomId };
  if (stayId) return { table: 'stays', id: stayId };
  if (targetId) return { table: 'cases', id: targetId };
  return propertyId ? { table: 'properties', id: propertyId } : undefined;
}

/** Each text as `{ record, field, authorId, place }`. A record that names no place takes that of the one around it. */
export function typedTexts(value, placeAround, found = []) {
  // A notice's `text` is a locale key, and its `params` were masked when it was made.
  if (!value || typeof value !== 'object' || 'params' in value) return found;
  const place = placeOf(value) ?? placeAround;
  for (const field in value) {
    const item = value[field];
    if (!item) continue;
    if (typeof item !== 'string') typedTexts(item, place, found);
    else if (isTyped(field))
      found.push({
        record: value,
        field,
        authorId: authorOf(value, field),
        place: (field === 'note' && placeOf({ roomId: value.noteRoomId })) || place,
      });
  }
  return found;
}
