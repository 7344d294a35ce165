import { addressInput, companyFilter, inviteInput } from '@tenant-housing/common/rules/inputs/stays';
import { id } from '@tenant-housing/common/rules/inputs/fields';
import { z } from 'zod';
import { write } from '../http/endpoints.js';
import { describeMailServer } from '../services/failedMail.js';
import { loadInvite } from '../services/invites/invites.js';
import { invitePerson } from '../workflows/invites/invitePerson.js';
import { resendInvite, resendInvites, sendHeldInvites } from '../workflows/invites/resendInvite.js';
import { correctInviteAddress } from '../workflows/people/changeAddress.js';
import { askingFirst } from '../workflows/stays/warnings.js';
import { mailServerReply } from './replies/accounts.js';
import { inviteReply } from './replies/stays.js';

const MOST_RESENT_TOGETHER = 5000;

export default [
  write('POST /invites', {
    summary: 'Invite a person and, with a room, book their stay',
    roles: ['company', 'staff'],
    body: inviteInput,
    reply: inviteReply,
    run: askingFirst(invitePerson),
    load: loadInvite,
  }),
  write('POST /invites/:id/resend', {
    summary: 'Send an invite again, or for the first time if it was held back',
    roles: ['company', 'staff'],
    status: 200,
    reply: inviteReply,
    run: resendInvite,
    load: loadInvite,
  }),
  write('POST /invites/resend', {
    summary: 'Send several invites again, skipping those that are accepted or held back',
    roles: ['company', 'staff'],
    status: 200,
    body: z.object({ inviteIds: z.array(id).min(1).max(MOST_RESENT_TOGETHER) }),
    reply: mailServerReply,
    run: resendInvites,
    load: describeMailServer,
  }),
  write('POST /invites/send-held', {
    summary: 'Send every invite that is held back, or those of one company',
    roles: ['staff'],
    status: 200,
    body: companyFilter,
    reply: mailServerReply,
    run: sendHeldInvites,
    load: describeMailServer,
  }),
  write('PATCH /invites/:id', {
    summary: 'Add or correct the address of an invite that is not yet accepted',
    roles: ['company', 'staff'],
    body: addressInput,
    reply: inviteReply,
    run: correctInviteAddress,
    load: loadInvite,
  }),
];
