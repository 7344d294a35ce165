import { pendingItems } from '@tenant-housing/common/rules/home';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { isDoorCodeWindowOpen } from '@tenant-housing/common/rules/stays';
import { unsignedDocuments } from '../../services/documents/reading.js';
import { listHouseNotices } from '../../services/houseNotices/reading.js';
import { isSendingUnnoted, noteCodeSent } from '../../services/locks/doorCodes.js';
import { unreadMessages } from '../../services/messages.js';
import { unansweredFindings } from '../../services/moveOuts/findings.js';
import { moveOutSummaries } from '../../services/moveOuts/summary.js';
import { homeStays, latestExtensions } from './stays.js';

const markOpened = ({ db, now }, stays) =>
  db
    .updateTable('stays')
    .set({ firstOpenedAt: now })
    .where('id', 'in', idsOf(stays))
    .where('firstOpenedAt', 'is', null)
    .execute();

const idsOf = (stays) => stays.map(({ id }) => id);

/** The first look at Home during a stay starts its move-in check. A fetch in the `background` is no look. */
export async function loadHome(call, { background }, inTransaction) {
  const { today, now } = call;
  const own = await homeStays(call);
  const withCode = own.filter((stay) => isDoorCodeWindowOpen(stay, today));
  const sent = withCode.filter(isSendingUnnoted);
  const opened = withCode.filter((stay) => !background && !stay.firstOpenedAt);
  async function note(writing) {
    for (const stay of sent) await noteCodeSent(writing, stay);
    await markOpened(writing, opened);
  }
  // A full disk must not keep a resident from their door code. The next look notes it instead.
  if (sent.length + opened.length > 0) await inTransaction(note).catch(() => {});

  const moveOuts = await moveOutSummaries(call, own);
  const extensions = await latestExtensions(call, idsOf(own));
  const stays = own.map((stay) => ({
    ...stay,
    firstOpenedAt: opened.includes(stay) ? now : stay.firstOpenedAt,
    moveOut: moveOuts.get(stay.id) ?? null,
    extension: extensions.get(stay.id) ?? null,
  }));

  const messages = await unreadMessages(call);
  const others = [
    ...(await unansweredFindings(call)).map((found) => ({ type: 'findings', ...found })),
    ...(await unsignedDocuments(call)).map((document) => ({ type: 'document', ...document })),
    ...(messages.count > 0 ? [{ type: 'messages', ...messages }] : []),
  ];
  const { items: notices } = await listHouseNotices(call, { limit: LIMITS.page });
  return { today, stays, notices, pending: pendingItems(stays, others, { today, now }) };
}
