// Every screen of the app, with the demo's records to fill it.
import assert from 'node:assert/strict';
import { ROUTES } from '../../frontend/src/navigation/routes.js';
import { idle, settled } from './looking.js';

async function sampleParams(demo) {
  const [staff, contact, resident, leaving, newcomer, midway, arriving] = await Promise.all(
    ['staff', 'company', 'resident', 'leaving', 'niccolo', 'stefan', 'arriving'].map(demo.signIn),
  );
  const first = async (person, path) => (await person.get(path)).items[0];
  async function stayOf(person) {
    const [{ id: stayId, roomId }] = (await person.get('/home')).stays;
    const { items } = await staff.get(`/stays/${stayId}/move-out`);
    return { stayId, roomId, itemId: items.find(({ label }) => label === 'Oven').id };
  }
  const [housed, returned, arrived, begun] = await Promise.all(
    [resident, leaving, newcomer, midway].map(stayOf),
  );
  const [{ id: upcomingId }] = (await arriving.get('/home')).stays;
  const { propertyId, contractCompanyId: companyId } = await staff.get(`/rooms/${housed.roomId}`);
  const { id: documentId } = await first(resident, '/documents');
  const { id: templateId } = await first(staff, '/checklist-templates');
  const { id: noticeId } = await first(staff, '/house-notices');
  const cases = await Promise.all(
    ['type=defect', 'type=request', 'type=move_out&needsDecision=true', 'type=extension'].map((filter) =>
      first(contact, `/inbox?${filter}`),
    ),
  );
  const shared = { propertyId, companyId, noticeId, userId: resident.id };
  const document = [{ id: documentId }];
  const template = [{ id: templateId }];
  const managed = {
    usual: { ...returned, ...shared },
    Case: cases,
    Template: template,
    ApplyTemplate: template,
    DocumentOverview: document,
    NewVersion: document,
    NewTranslation: document,
  };
  return {
    staff: managed,
    company: { ...managed, Stay: [housed, { stayId: upcomingId }] },
    resident: { usual: housed, Document: document, Case: [await first(resident, '/defects')] },
    leaving: { usual: returned },
    stefan: { usual: begun },
    niccolo: { usual: arrived },
    arriving: {},
  };
}

const FILLING_IN = ['MoveOut', 'MoveOutChecklist', 'MoveOutItem', 'MoveOutSummary'];
const MOVING_IN = ['MoveInCheck', 'MoveInNote'];
const AS_FOR_STAFF = ['RequestService', 'Settings', 'Outbox', 'Updates'];
const namesFor = (role) => ROUTES.filter(({ roles }) => roles.includes(role)).map(({ name }) => name);

/** Who looks at what. Some of a resident's screens have something to show only early or late in a stay. */
const TOURS = {
  staff: namesFor('staff'),
  company: namesFor('company').filter((name) => !AS_FOR_STAFF.includes(name)),
  resident: namesFor('resident').filter((name) => ![...FILLING_IN.slice(1), ...MOVING_IN].includes(name)),
  leaving: ['Home', ...FILLING_IN],
  stefan: ['MoveOut'],
  niccolo: MOVING_IN,
  arriving: ['Home'],
};

/** For each person, the `{ name, address }` of the screens to visit. */
export async function everyScreen(demo) {
  const samples = await sampleParams(demo);
  function visits(person, name) {
    const { path } = ROUTES.find((route) => route.name === name);
    return (samples[person][name] ?? [samples[person].usual]).map((params) => ({
      name,
      address: `/${path}`.replace(/:(\w+)/g, (_, param) => {
        assert.ok(params?.[param], `Give the route ${name} a sample ${param} in e2e/support/screens.js`);
        return params[param];
      }),
    }));
  }
  return Object.fromEntries(
    Object.entries(TOURS).map(([person, names]) => [person, names.flatMap((name) => visits(person, name))]),
  );
}

/** Goes to `address` as the browser's own arrows do, which is far quicker than loading the app again. */
export async function goTo(page, address) {
  // An app that has only just rendered its first screen does not listen to the arrows yet.
  await page.getByRole('main').waitFor();
  await idle(page);
  await page.evaluate(async (path) => {
    history.replaceState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
    // Lists and panes measure themselves before they render.
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  }, `/app${address}`);
  await settled(page);
}
