// Answers, notes, inspections, findings and responses are all one person's words and photos about a stay.
import { newId } from '../../database/rows.js';
import { attachPhotos } from '../photos.js';

export const statementColumns = (call, input) => ({
  comment: input.comment || null,
  photoKeys: JSON.stringify([...new Set(input.photoKeys)]),
  writtenAt: call.writtenAt,
  at: call.now,
});

export async function insertStatement({ db }, table, stay, columns) {
  const id = newId();
  await db
    .insertInto(table)
    .values({ id, stayId: stay.id, ...columns })
    .execute();
  return id;
}

/** Stores the caller's words and photos from `input`, with further `columns`. Returns the row's id. */
export async function addStatement(call, table, stay, input, columns) {
  await attachPhotos(call, input.photoKeys, 'stay', stay.id);
  return insertStatement(call, table, stay, { ...statementColumns(call, input), ...columns });
}
