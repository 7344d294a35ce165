// The four kinds of route. Each takes `summary`, `roles` (everyone signed in when left out; `open` for nobody
// signed in), and zod schemas `params`, `query`, `body` and `reply`. Services get the parsed parts as one input.
import { clientId, id, instant } from '@tenant-housing/common/rules/inputs/fields';
import { checkInput } from '@tenant-housing/common/rules/inputs/problems';
import { LANGUAGES } from '@tenant-housing/common/rules/limits';
import { z } from 'zod';
import { earlierWrite, startCall, transact, writeOnce } from '../database/write.js';
import { wordErasedNames } from '../erasedName.js';
import { Refusal } from '../errors.js';
import { maskForReader } from '../policies/masking/maskCodes.js';
import { authenticate } from '../services/auth/sessions.js';
import { FORM_OVERHEAD, OPEN_BODY_BYTES, readUpload, refuseTooManyValues } from './bodies.js';
import { claimShare, keepShare, releaseShare } from './load.js';

const withClientId = z.object({ clientId });

const QUEUED = {
  body: { writtenAt: z.iso.datetime({ offset: true, error: 'bad_date' }).optional() },
  reply: { stepDropped: z.coerce.boolean() },
};

/** A phone's clock can be far out, which is no reason to refuse its work. */
function timeOfWriting({ now }, { writtenAt }) {
  const { data: given = now } = instant.safeParse(writtenAt ?? now);
  return given < now ? given : now;
}

/** Only a part with a schema has been checked, so no other reaches a service. */
const inputOf = ({ query, body, params, routeOptions: { schema } }) => ({
  ...(schema.querystring && query),
  ...(schema.body && body),
  ...params,
});

function idParams(url) {
  const names = [...url.matchAll(/:(\w+)/g)].map(([, name]) => name);
  return names.length > 0 ? z.object(Object.fromEntries(names.map((name) => [name, id]))) : undefined;
}

function admit(runtime, roles, hidesExistence) {
  return async (request) => {
    const { authorization, 'accept-language': language } = request.headers;
    request.user = await authenticate(runtime, authorization?.replace(/^Bearer /i, ''));
    // The app names the language on its screen, which may differ from that of the person's other device.
    if (LANGUAGES.includes(language)) request.user.language = language;
    if (roles && !roles.includes(request.user.role))
      throw new Refusal(hidesExistence ? 'not_found' : 'forbidden');
  };
}

function route(
  runtime,
  address,
  { summary, roles, open, params, query, body, uploadBytes, config },
  responses,
) {
  const [method, url] = address.split(' ');
  const parts = { params: params ?? idParams(url), querystring: query, body };
  return {
    method,
    url,
    config: { ...config, roles },
    ...(open
      ? { bodyLimit: OPEN_BODY_BYTES }
      : {
          onRequest: [admit(runtime, roles, method === 'GET' && url.includes(':')), claimShare],
          preHandler: keepShare,
          onSend: releaseShare,
        }),
    ...(uploadBytes && { bodyLimit: uploadBytes + FORM_OVERHEAD }),
    preValidation: [refuseTooManyValues, ...(uploadBytes ? [readUpload(uploadBytes)] : [])],
    schema: {
      summary,
      description: open ? 'Needs no session.' : `For ${roles?.join(', ') ?? 'everyone signed in'}.`,
      security: open ? [] : [{ bearer: [] }],
      ...(uploadBytes && { consumes: ['multipart/form-data'] }),
      ...Object.fromEntries(Object.entries(parts).filter(([, schema]) => schema)),
      response: responses,
    },
  };
}

/** Parsing drops every field that the schema does not list. It is compiled on first use, to keep the start short. */
function replyBuilder(schema) {
  let compiled;
  return (user, record) => {
    const reply = (compiled ??= z.compile(schema)).parse(record);
    return user ? wordErasedNames(reply, user.language) : reply;
  };
}

/** `load(call, input, inTransaction)` gives the reply. A read that leaves a trace uses `inTransaction(work)`. */
export const read = (address, options) => (runtime) => {
  const replyFor = replyBuilder(options.reply);
  return {
    ...route(runtime, address, options, { 200: options.reply }),
    async handler(request) {
      const call = startCall(runtime, request.user);
      const inTransaction = (work) => transact(runtime, request.user, work);
      const record = await options.load(call, inputOf(request), inTransaction);
      return replyFor(request.user, await maskForReader(call, record));
    },
  };
};

/** A read that gives a file of the media `type`. `load` gives `{ content, fileName? }`: a buffer or a stream. */
export const download = (address, options) => (runtime) => ({
  ...route(runtime, address, options, {
    200: { content: { [options.type]: { schema: z.string().meta({ format: 'binary' }) } } },
  }),
  async handler(request, reply) {
    const { content, fileName } = await options.load(startCall(runtime, request.user), inputOf(request));
    if (fileName)
      reply.header('content-disposition', `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"`);
    return reply.type(options.type).send(content);
  },
});

/** A POST that stores no record, such as a sign-in or a preview, and so needs no `clientId`. It is served like a read. */
export const action = read;

/**
 * A once-only write. `run(call, input)` gives the record's id, and `load(call, id, params)` reads it for the
 * reply, for a repeat too. Slow work goes in `prepare(call, input)`, which runs before the transaction and
 * gives `run` its input. `status` is that of a first answer: 201 for a POST and otherwise 200, unless given.
 * `unprepare(call, prepared)` undoes the slow work when another copy of the request got there first.
 * A `queued` write, which the outbox may send late, takes `writtenAt` and finds it in `call.writtenAt`.
 */
export const write = (address, options) => (runtime) => {
  const { run, load = () => ({}), prepare, status = address.startsWith('POST') ? 201 : 200 } = options;
  const extras = options.queued ? QUEUED : {};
  const body = (options.body ?? z.object({})).safeExtend({ ...extras.body, clientId });
  const echo = (options.reply ?? z.object({})).extend({ ...extras.reply, clientId: z.string() });
  const replyFor = replyBuilder(echo);

  return {
    ...route(runtime, address, { ...options, body }, { 200: echo, [status]: echo }),
    attachValidation: true,
    async handler(request, reply) {
      const { user, params, validationError } = request;
      const key = { clientId: request.body?.clientId, operation: address };
      if (validationError && (validationError.status === 404 || checkInput(withClientId, key).fields)) {
        throw validationError;
      }

      let input = inputOf(request);
      let prepared;
      // A repeat answers with the stored record whatever it holds now, so it skips validation and preparation.
      if ((validationError || prepare) && !(await earlierWrite(startCall(runtime, user), key))) {
        if (validationError) throw validationError;
        input = prepared = await prepare(startCall(runtime, user), input);
      }

      const { repeated, stepDropped, record } = await writeOnce(runtime, user, {
        ...key,
        createsRecord: options.createsRecord,
        run: (call) => run(Object.assign(call, { writtenAt: timeOfWriting(call, input) }), input),
        load: async (call, recordId) => maskForReader(call, await load(call, recordId, params)),
      });
      if (repeated && prepared) await options.unprepare?.(startCall(runtime, user), prepared);
      reply.code(repeated ? 200 : status);
      return replyFor(user, { ...record, stepDropped, clientId: key.clientId });
    },
  };
};
