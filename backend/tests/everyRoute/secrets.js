import { unzipSync } from 'fflate';
import { FACTS } from '../support/home.js';
import { readPdf } from '../support/pdf.js';
import { CODES } from './household.js';

const identity = ({ id, name, email, stayId }) => [id, name, email, stayId].filter(Boolean);

/** What must not get around, each with the people who may have it. Staff may have all but the tokens. */
export function secretsOf(house, { isHandedOver = false } = {}) {
  const { owner, neighbour, next, defect, request, extension, answer, message, signature } = house;
  const residing = isHandedOver ? 'next' : 'owner';
  const records = [
    [identity(owner), ['owner', 'contact']],
    [identity(neighbour), ['neighbour', 'contact']],
    [identity(next), ['next', 'contact', 'nextCompany']],
    [[...identity(house.otherCompany), house.elsewhere.id], ['otherCompany']],
    [
      [defect.id, defect.text, ...defect.photoKeys, request.id, request.note],
      ['owner', 'contact'],
    ],
    [
      [extension.id, extension.note, answer.id, answer.comment, ...answer.photoKeys],
      ['owner', 'contact'],
    ],
    [[message.id, message.text, message.photoKey, signature.id, signature.imageKey], ['owner']],
    [[house.note.id, house.note.comment, ...house.note.photoKeys], []],
    [
      [house.duplicate.id, house.duplicate.text],
      ['neighbour', 'contact'],
    ],
    [[house.enquiry.id, house.enquiry.text], ['contact']],
    [
      [house.houseNotice.id, house.houseNotice.text],
      ['owner', 'neighbour', 'contact'],
    ],
    [['Often late for the bus'], ['contact']],
  ];
  const codes = [
    [[CODES.owner], isHandedOver ? [] : ['owner']],
    [[CODES.neighbour], ['neighbour']],
    [[CODES.next], ['next']],
    [
      [FACTS.entranceCode, FACTS.wifiPassword],
      [residing, 'neighbour'],
    ],
  ];
  const spread = (groups, more) =>
    groups.flatMap(([values, who]) => values.map((value) => ({ value, who: [...who, 'staff'], ...more })));
  const tokens = Object.values(house.people).filter(({ token }) => token);
  return [
    ...spread(records),
    ...spread(codes, { isCode: true }),
    ...tokens.map(({ token }) => ({ value: token, who: [], isCode: true })),
  ];
}

/** What can be read in an answer's body, whatever its format. */
export function contentOf({ headers, body }) {
  const type = headers.get('content-type');
  if (type.includes('json')) return JSON.stringify(body);
  if (type.includes('pdf')) return readPdf(body).text;
  return String(/zip|spreadsheetml/.test(type) ? Buffer.concat(Object.values(unzipSync(body))) : body);
}

export const textOf = (answer) => JSON.stringify([...answer.headers]) + contentOf(answer);

/** The secrets in `text` that are not for the person called `name`. */
export const leaksIn = (text, name, secrets) =>
  secrets.filter(({ value, who }) => !who.includes(name) && text.includes(value)).map(({ value }) => value);
