import { personChangeInput } from '@tenant-housing/common/rules/inputs/accounts';
import { id } from '@tenant-housing/common/rules/inputs/fields';
import { ROLES } from '@tenant-housing/common/rules/limits';
import { z } from 'zod';
import { action, download, read, write } from '../http/endpoints.js';
import { changePerson } from '../workflows/people/changePerson.js';
import { describePerson, listPeople } from '../services/people/directory.js';
import { erasePerson } from '../workflows/people/erasePerson.js';
import { exportPerson } from '../services/people/exporting.js';
import { handOverCode } from '../workflows/people/handOverSignInCode.js';
import { profileReply } from './replies/accounts.js';
import { listOf, maybeText, queryFlag, searchQuery, text } from './replies/parts.js';
import { inviteStateReply } from './replies/stays.js';

const roles = ['staff'];

const personReply = profileReply
  .omit({ authId: true, pushToken: true })
  .extend({ ...inviteStateReply.shape, inviteStatus: text, deactivatedAt: maybeText, erasedAt: maybeText });

export default [
  read('GET /users', {
    summary: 'List people by name',
    roles,
    query: searchQuery.extend({
      role: z.enum(ROLES).optional(),
      companyId: id.optional(),
      deactivated: queryFlag,
    }),
    reply: listOf(personReply),
    load: listPeople,
  }),
  read('GET /users/:id', {
    summary: 'A person',
    roles,
    reply: personReply,
    load: (call, params) => describePerson(call, params.id),
  }),
  write('PATCH /users/:id', {
    summary: 'Correct, deactivate or reactivate a person, or move a resident to another company',
    roles,
    body: personChangeInput,
    reply: personReply,
    run: changePerson,
    load: describePerson,
  }),
  action('POST /users/:id/sign-in-code', {
    summary: 'Issue a sign-in code to hand over; it is shown this once',
    roles,
    reply: z.object({ code: text, expiresAt: text }),
    load: (_, input, inTransaction) => inTransaction((call) => handOverCode(call, input)),
  }),
  download('GET /users/:id/export.zip', {
    summary: 'All that is held about a person',
    roles,
    type: 'application/zip',
    load: exportPerson,
  }),
  write('POST /users/:id/erase', {
    summary: 'Erase a person who has no open stay',
    roles,
    status: 200,
    reply: personReply,
    run: erasePerson,
    load: describePerson,
  }),
];
