// BAD_INPUT_ROUNDS and BAD_INPUT_SEED make the search longer, or send it elsewhere.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { spoilersOf } from '../../everyRoute/badInput.js';
import { startHousehold } from '../../everyRoute/household.js';
import { TABLE } from '../../everyRoute/table.js';

const rounds = Number(process.env.BAD_INPUT_ROUNDS ?? 2);
const seed = Number(process.env.BAD_INPUT_SEED ?? 1);

const house = await startHousehold();
after(house.stop);

// Real ids of the wrong kind. They are of no record that the table's own requests need unchanged.
const spare = await house.server.addCrew();
const ids = [randomUUID(), spare.company.id, spare.room.id, spare.room.propertyId, spare.resident.id];
ids.push(spare.resident.stayId, (await house.server.addDefect(spare.resident)).id, house.staff.photo);

/** Text as it goes into an address. A lone surrogate goes as the bytes that no decoder accepts. */
const escaped = (value) =>
  Array.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? ''), (character) =>
    character.isWellFormed() ? encodeURIComponent(character) : '%ED%A0%BD',
  ).join('');

function addressOf({ path }, { query = {}, repeatedKey, ...params }) {
  const pairs = Object.entries(query).map(([key, value]) => `${key}=${escaped(value)}`);
  if (repeatedKey) pairs.push(`${repeatedKey}=1`, `${repeatedKey}=2`);
  return `${path.replace(/{(\w+)}/g, (_, name) => escaped(params[name]))}?${pairs.join('&')}`;
}

function asForm(fields) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields ?? {})) {
    form.append(field, value instanceof Uint8Array ? new Blob([value]) : escaped(value));
  }
  return new Response(form);
}

async function encode({ requestBody }, { body, contentType, mangle = (bytes) => bytes }) {
  if (!requestBody) return {};
  const encoded = requestBody.content['multipart/form-data'] ? asForm(body) : Response.json(body ?? null);
  return {
    body: mangle(new Uint8Array(await encoded.arrayBuffer())),
    headers: { 'content-type': contentType ?? encoded.headers.get('content-type') },
  };
}

for (const [index, row] of TABLE.entries()) {
  test(`no input makes ${row.route} fail`, async () => {
    const operation = house.openapi.paths[row.path][row.method.toLowerCase()];
    const spoilers = spoilersOf(operation, ids).flatMap((spoiler, place) =>
      fc.sample(spoiler, { seed: seed * 1e6 + index * 1e3 + place, numRuns: rounds }),
    );
    let it;
    for (const [turn, spoil] of spoilers.entries()) {
      const me = house.people[row.who.at(-1 - (turn % row.who.length))];
      const { token } = row.endsSession ? await house.server.signIn(me.email) : me;
      it ??= await row.given?.(house);
      const valid = row.request(house, me, it);
      const request = spoil({ ...valid, body: { clientId: randomUUID(), ...valid.body } });
      const { body, headers } = await encode(operation, request);
      const response = await fetch(house.server.url + addressOf(row, request), {
        method: row.method,
        headers: { ...headers, authorization: `Bearer ${token}` },
        body,
      });
      const answer = await response.text();
      const isClear = response.ok || /^{"error":"\w+","message":"[^"]/.test(answer);
      const isDocumented = response.status in operation.responses;
      if (response.status >= 500 || !isDocumented || !isClear || answer.includes('[missing')) {
        const sent = inspect(request, { depth: 5, maxStringLength: 200, breakLength: Infinity });
        assert.fail(`${response.status} ${answer}\nfor ${sent}\n${house.server.logLines.at(-1)}`);
      }
      if (response.ok) it = undefined;
    }
  });
}
