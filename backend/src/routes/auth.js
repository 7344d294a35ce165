import {
  codeCheckInput,
  codeRequestInput,
  linkCheckInput,
  profileInput,
} from '@tenant-housing/common/rules/inputs/accounts';
import { z } from 'zod';
import { action, read, write } from '../http/endpoints.js';
import { endSession } from '../services/auth/sessions.js';
import { checkCode, checkLink, requestCode } from '../services/auth/signIn.js';
import { changeProfile, loadProfile } from '../services/people/profile.js';
import { profileReply } from './replies/accounts.js';
import { flag, text } from './replies/parts.js';

// The limits that matter count per address. This one only stops floods: a whole camp may share one IP address.
const signInStep = { open: true, config: { rateLimit: { max: 3000, timeWindow: '1 minute' } } };

const sessionReply = z.object({ token: text, user: profileReply });

export default [
  action('POST /auth/code', {
    summary:
      'Mail a sign-in code, or after wrong tries a link, to an invited address, in `language` or else in the account’s',
    ...signInStep,
    body: codeRequestInput,
    reply: z.object({ email: text, hasCode: flag, hasLink: flag }),
    async load(_, input, inTransaction) {
      return { ...input, ...(await inTransaction((call) => requestCode(call, input))) };
    },
  }),
  action('POST /auth/verify', {
    summary: 'Exchange a sign-in code for a session',
    ...signInStep,
    body: codeCheckInput,
    reply: sessionReply,
    async load(_, input, inTransaction) {
      const { refusal, ...session } = await inTransaction((call) => checkCode(call, input));
      if (refusal) throw refusal;
      return session;
    },
  }),
  action('POST /auth/verify-link', {
    summary: 'Exchange the `key` of a sign-in link for a session',
    ...signInStep,
    body: linkCheckInput,
    reply: sessionReply,
    load: (_, input, inTransaction) => inTransaction((call) => checkLink(call, input)),
  }),
  action('POST /auth/sign-out', {
    summary: 'End this session',
    reply: z.object({}),
    async load(_, __, inTransaction) {
      await inTransaction(endSession);
      return {};
    },
  }),
  read('GET /me', {
    summary: 'The signed-in person',
    reply: profileReply,
    load: (call) => loadProfile(call, call.user.id),
  }),
  write('PATCH /me', {
    summary: 'Change one’s own language, push token or wish for mail',
    body: profileInput,
    reply: profileReply,
    run: changeProfile,
    load: loadProfile,
  }),
];
