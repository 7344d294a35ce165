import { inviteInput } from '@tenant-housing/common/rules/inputs/stays';
import { write } from '../http/endpoints.js';
import { invitePerson, loadInvite } from '../services/invites/inviting.js';
import { inviteReply } from './replies/stays.js';

export default [
  write('POST /invites', {
    summary: 'Invite a person and, with a room, book their stay',
    roles: ['company', 'staff'],
    body: inviteInput,
    reply: inviteReply,
    run: invitePerson,
    load: loadInvite,
  }),
];
