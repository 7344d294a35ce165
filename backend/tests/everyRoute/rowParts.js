// The callers and requests that the files in rows/ are written in.
export const STAFF = ['staff'];
export const OWNER = ['owner'];
export const OWNER_AND_STAFF = [...OWNER, ...STAFF];
export const COMPANY_AND_STAFF = ['contact', ...STAFF];
export const CONCERNED = [...OWNER, ...COMPANY_AND_STAFF];
export const RESIDENTS = [...OWNER, 'neighbour', 'next'];
export const RESIDENTS_AND_STAFF = [...RESIDENTS, ...STAFF];
export const MANAGERS = ['otherCompany', 'nextCompany', ...COMPANY_AND_STAFF];
export const SIGNED_IN = [...RESIDENTS, ...MANAGERS];
export const ANYONE = ['nobody', 'deactivated', ...SIGNED_IN];

export const roomOnly = { roomOnly: true };

export const plain = (who, ...routes) => routes.map((route) => [route, who]);
export const sending = (body) => (house, me, it) => ({ body: body(house, me, it) });
/** A request about the record whose id `idOf` gives. */
const about = (idOf) => (body) => (house, me, it) => ({ id: idOf(house, it), body: body?.(house, me, it) });
export const [stay, room, property, company, defect, request, document, person] = [
  ({ owner }) => owner.stayId,
  (house) => house.room.id,
  (house) => house.propertyId,
  (house) => house.company.id,
  (house) => house.defect.id,
  (house) => house.request.id,
  (house) => house.document.id,
  ({ owner }) => owner.id,
].map(about);
export const onFresh = (route, who, make, body) => [
  route,
  who,
  about((_, it) => it.id)(body),
  { given: make },
];

export const comment = (_, me) => ({ comment: 'Any news?', photoKeys: [me.photo] });
export const period = ({ day }) => ({ start: day(20), end: day(24) });
