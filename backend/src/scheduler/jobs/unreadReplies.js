import { later, MINUTE } from '@tenant-housing/common/rules/dates';
import { queueMail } from '../../mail/queue.js';
import { onceWhenDue } from '../dueWork.js';

const TIME_TO_READ = MINUTE;

// Keyed by the first unread reply, so that any number of them is one mail until the resident has looked.
export default onceWhenDue({
  kind: 'unreadReply',
  find: ({ db, now }) =>
    db
      .selectFrom('messages')
      .innerJoin('users', 'users.id', 'messages.threadUserId')
      .select((eb) => ['threadUserId as subjectId', eb.fn.min('sentAt').as('dueDate')])
      .where('readAt', 'is', null)
      .whereRef('senderId', '<>', 'threadUserId')
      .where('sentAt', '<=', later(now, -TIME_TO_READ))
      .where('wantsMail', '=', 1)
      .groupBy('threadUserId'),
  // The reply itself stays out of the mail: staff send door codes this way.
  run: (call, { subjectId }) => queueMail(call, subjectId, [{ text: 'inbox.mail.reply', link: '/messages' }]),
});
