// A step that comes after the case has moved on is not taken. Its words and photos are kept, and its author is told.
import { isOpenStatus } from '@tenant-housing/common/rules/cases';
import { placeName } from '@tenant-housing/common/text/names';
import { dropStep } from '../../events/droppedSteps.js';
import { addEvent, moveCase } from './lifecycle.js';

export async function keepWordsOfLateStep(call, record, droppedStep, { comment, photoKeys }) {
  const { id, status } = record;
  await dropStep(call, {
    text: `inbox.tooLate.${isOpenStatus(status) ? 'changed' : status}`,
    params: { place: placeName(record) || record.companyName },
    link: `/cases/${id}`,
  });
  if (comment || photoKeys.length > 0) return moveCase(call, record, { comment, photoKeys, droppedStep });
  return addEvent(call, id, { from: status, to: status, droppedStep });
}
