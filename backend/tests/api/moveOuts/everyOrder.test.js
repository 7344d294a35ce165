// Whatever happens to a move-out, in whichever order: the screen and the PDF agree, and every word and photo is
// there under its author. The screen is what `evidenceRows` makes of the API's reply.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { evidenceRows, tallyOf } from '@tenant-housing/common/rules/evidence';
import fc from 'fast-check';
import { evidenceReport } from '../../../src/exports/evidenceReport.js';
import { textsFor } from '../../../src/texts.js';
import { readPdf } from '../../support/pdf.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
const { staff, day } = server;
after(server.stop);

const MOST_STEPS = 14;
const { company, contact, resident, room } = await server.addCrew({ name: 'Ewa Nowak' });
const colleague = await server.addStaff({ name: 'Ole Holm' });
const texts = await textsFor('en', 'UTC');
await staff.post('/checklist-templates', {
  name: 'Studio',
  items: [{ area: 'Room', label: 'Bed' }],
  isDefault: true,
});
for (const author of [resident, contact, staff, colleague])
  author.photos = await Promise.all(Array.from({ length: MOST_STEPS }, () => author.upload()));

/** A new stay, with a function for each thing that can happen to it. Each tells whether the server took it. */
async function newStory() {
  const { id: roomId } = await server.addRoom({ company, propertyId: room.propertyId });
  const { name, email } = resident;
  const { stayId } = await staff.post('/invites', {
    name,
    email,
    language: 'en',
    roomId,
    start: day(0),
    end: day(5),
  });
  const path = `/stays/${stayId}/move-out`;
  const now = () => staff.get(path);
  const itemId = (await now()).items[0].id;
  const said = new Map();
  let count = 0;
  let end = 5;

  const tries = async (who, method, address, body) => {
    const { status } = await who.send(method, address, body);
    assert.ok(status < 300 || status === 409, `${address} gave ${status}`);
    return status < 300;
  };
  /** Words are never refused. Only their author replaces them, when `send` gives the id of an earlier answer. */
  async function say(author, send) {
    const words = { comment: `Remark ${count}.`, photoKeys: [author.photos[count++]] };
    said.set(`${author.id} ${(await send(words)) ?? words.comment}`, { ...words, author });
    return true;
  }
  const answer = (author, condition, round) =>
    say(author, async (words) => {
      const body = { ...words, condition, round: round ?? (await now()).round };
      return (await author.put(`${path}/answers/${itemId}`, body)).id;
    });
  const post = (author, address, bodyOf) =>
    say(author, async (words) => void (await author.post(`${path}/${address}`, bodyOf(words))));
  const decide = async (step) =>
    tries(contact, 'POST', `${path}/${step}`, { round: (await now()).round, note: 'Looked at it' });
  const onFinding = (act) => async () => {
    const finding = (await now()).findings.at(-1);
    return Boolean(finding) && act(`findings/${finding.id}`);
  };
  const respond = (author, agrees) =>
    onFinding((finding) => post(author, `${finding}/responses`, (words) => ({ ...words, agrees })));

  const steps = {
    answer: () => answer(resident, 'damaged'),
    submit: () => tries(resident, 'POST', `${path}/submit`),
    return: () => decide('return'),
    extend: () => tries(contact, 'PATCH', `/stays/${stayId}`, { end: day((end += 10)) }),
    close: () => tries(staff, 'POST', `/stays/${stayId}/close`, { reason: 'Left without notice' }),
    inspect: () =>
      post(staff, 'inspections', (words) => ({ findings: [{ itemId, condition: 'missing', ...words }] })),
    approve: () => decide('approve'),
    answerOk: () => answer(resident, 'ok'),
    answerOffline: () => answer(resident, 'ok', 1),
    staffAnswer: () => answer(staff, 'missing'),
    colleagueAnswer: () => answer(colleague, 'ok'),
    disagree: respond(resident, false),
    agree: respond(contact, true),
    withdraw: onFinding((finding) =>
      tries(staff, 'POST', `${path}/${finding}/withdraw`, { reason: 'A mistake' }),
    ),
  };
  return { path, steps, said };
}

/** Gives the PDF's first rows, as `label text`. */
async function assertAllAgree({ path, said }, order) {
  const moveOut = await contact.get(path);
  const [row] = evidenceRows(moveOut);
  const onScreen = [
    ...row.answers,
    ...row.others.map(({ entry }) => entry),
    ...row.findings.flatMap((finding) => [finding, ...finding.responses]),
  ];
  const { blocks } = evidenceReport(moveOut, texts, { now: server.clock.now(), timeZone: 'UTC' });
  const printed = blocks.flatMap((block) => block.rows ?? []);
  const pictures = blocks.flatMap((block) => block.pictures ?? []).map(({ key }) => key);

  for (const { comment, photoKeys, author } of said.values()) {
    const lost = `"${comment}" after ${order}`;
    const shown = onScreen.filter(
      (entry) => entry.comment === comment || entry.photoKeys[0] === photoKeys[0],
    );
    assert.deepEqual(
      shown.map((entry) => [entry.byName, entry.comment, entry.photoKeys]),
      [[author.name, comment, photoKeys]],
      lost,
    );
    const signers = printed
      .filter(({ text }) => text?.includes(comment))
      .map(({ note }) => note.split(' · ')[0]);
    assert.deepEqual([...new Set(signers)], [author.name], lost);
    assert.ok(pictures.includes(photoKeys[0]), lost);
  }

  const tally = tallyOf([row]);
  const overview = blocks[1].rows.map(({ label, text }) => `${label} ${text}`);
  assert.deepEqual(
    ['Items answered 1 of 1', 'Damaged Bed', 'Missing Bed', 'Damage found'].map((fact) =>
      overview.join().includes(fact),
    ),
    [row.condition, tally.damagedCount, tally.missingCount, tally.findingCount].map(Boolean),
    `after ${order}`,
  );
  if (moveOut.status !== 'draft' && moveOut.rounds.at(-1)?.submittedAt) {
    assert.ok(row.condition, `the submitted answer after ${order}`);
    const inbox = server.db.selectFrom('cases').select(Object.keys(tally)).where('id', '=', moveOut.id);
    assert.deepEqual({ ...(await inbox.executeTakeFirst()) }, tally, `the inbox after ${order}`);
  }
  return overview;
}

const ordersOf = (names) =>
  names.length === 0
    ? [[]]
    : names.flatMap((first) =>
        ordersOf(names.filter((name) => name !== first)).map((rest) => [first, ...rest]),
      );

test('every order of answering, submitting, returning, extending, closing and inspecting', async () => {
  // A refused step changes nothing, so an order that differs from a played one only in such steps is not played again.
  const wasTaken = new Map();
  const isPlayed = (order) => {
    const taken = [];
    return order.every((name) => {
      const outcome = wasTaken.get([...taken, name].join());
      if (outcome) taken.push(name);
      return outcome !== undefined;
    });
  };

  for (const order of ordersOf(['answer', 'submit', 'return', 'extend', 'close', 'inspect'])) {
    if (isPlayed(order)) continue;
    const story = await newStory();
    const taken = [];
    for (const name of order) {
      const outcome = await story.steps[name]();
      wasTaken.set([...taken, name].join(), outcome);
      if (outcome) taken.push(name);
    }
    await assertAllAgree(story, order);
  }
  assert.equal(wasTaken.get('answer,submit,return,extend,close,inspect'), true);
});

test('longer stories with several authors, down to the printed page', async () => {
  const names = Object.keys((await newStory()).steps);
  const usual = ['answer', 'staffAnswer', 'submit', 'submit', 'return', 'return', 'inspect'];
  const orders = fc.array(fc.constantFrom(...names, ...usual), { minLength: 8, maxLength: MOST_STEPS });
  const holds = fc.asyncProperty(orders, async (order) => {
    const story = await newStory();
    let overview;
    for (const name of order) {
      await story.steps[name]();
      overview = await assertAllAgree(story, order);
    }
    const { text, pictures } = readPdf(await contact.get(`${story.path}/report.pdf`));
    const comments = [...story.said.values()].map(({ comment }) => comment);
    assert.deepEqual(
      [...overview, ...comments].filter((words) => !text.includes(words)),
      [],
    );
    assert.equal(pictures.length, story.said.size);
  });
  await fc.assert(holds, { seed: 21, numRuns: 15 });
});
