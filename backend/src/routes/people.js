import { personChangeInput, phoneNumbersInput } from '@tenant-housing/common/rules/inputs/accounts';
import { id } from '@tenant-housing/common/rules/inputs/fields';
import { stayProjectsInput } from '@tenant-housing/common/rules/inputs/stays';
import { LIMITS, ROLES } from '@tenant-housing/common/rules/limits';
import { z } from 'zod';
import { action, download, read, write } from '../http/endpoints.js';
import { changePerson, changePhoneNumbers } from '../workflows/people/changePerson.js';
import { describePerson, listPeople, listResidentsOf } from '../services/people/directory.js';
import { eraseLongDeparted, erasePerson } from '../workflows/people/erasePerson.js';
import { exportPerson } from '../services/people/exporting.js';
import { handOverCode } from '../workflows/people/handOverSignInCode.js';
import { listLongDeparted } from '../views/longDeparted.js';
import { listPersonCases } from '../views/caseHistory.js';
import { profileReply } from './replies/accounts.js';
import { caseRowReply } from './replies/cases.js';
import { count, listOf, maybeText, pageQuery, queryFlag, searchQuery, text } from './replies/parts.js';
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
    reply: personReply,
    load: (call, params) => describePerson(call, params.id),
  }),
  write('PATCH /users/:id', {
    summary:
      'Correct a name or phone number. Staff also change the address, language or company, and deactivate',
    body: personChangeInput,
    reply: personReply,
    run: changePerson,
    load: describePerson,
  }),
  action('POST /phone-numbers/of-stays', {
    summary: 'List the residents of several stays with their phone numbers',
    roles: ['company', 'staff'],
    body: stayProjectsInput.pick({ stayIds: true }),
    reply: listOf(personReply.pick({ id: true, name: true, phone: true })),
    load: listResidentsOf,
  }),
  write('POST /phone-numbers', {
    summary: 'Set or clear the phone numbers of several people: all of them, or none',
    roles: ['company', 'staff'],
    status: 200,
    body: phoneNumbersInput,
    run: changePhoneNumbers,
  }),
  read('GET /users/:id/cases', {
    summary: 'List a person’s reports, requests and move-outs',
    roles: ['company', 'staff'],
    query: pageQuery,
    reply: listOf(caseRowReply),
    load: listPersonCases,
  }),
  action('POST /users/:id/sign-in-code', {
    summary: 'Issue a sign-in code and link to hand over; they are shown this once',
    roles,
    reply: z.object({ code: text, link: text, expiresAt: text }),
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
  read('GET /long-departed', {
    summary: 'List residents whose last stay closed over two years ago, with nothing open or disputed',
    roles,
    query: pageQuery,
    reply: listOf(z.object({ id: text, name: text, companyName: maybeText, lastClosedAt: text })),
    load: listLongDeparted,
  }),
  write('POST /long-departed/erase', {
    summary: 'Erase those of these residents who are still on that list',
    roles,
    status: 200,
    body: z.object({ userIds: z.array(id).min(1).max(LIMITS.page) }),
    reply: z.object({ erased: count }),
    // No record is made, so the count stands in its place for a repeat.
    run: async (call, input) => String(await eraseLongDeparted(call, input)),
    load: (_, erased) => ({ erased: Number(erased) }),
  }),
];
