import { screen, waitFor } from '@testing-library/react-native';
import { ROLES } from '@tenant-housing/common/rules/limits';
import { SkeletonList } from '../src/components';
import { ErrorState } from '../src/components/feedback/QueryState';
import { HomeScreen } from '../src/features/home/screens/HomeScreen';
import { routesOf } from '../src/navigation/menus';
import * as laterScreens from '../src/navigation/screens';
import { queryClient } from '../src/services/server/queryClient';
import { restartApp, server, signInAs } from './support/app';
import { nativeFaults } from './support/nativeRules';

const SCREENS = { ...laterScreens, Home: HomeScreen };

let people;
let paramsOf;

const sharing = (params, names) => Object.fromEntries(names.split(/\s+/).map((name) => [name, params]));

beforeAll(async () => {
  const { staff } = server;
  const stay = { start: await server.day(0), end: await server.day(3) };
  const { company, room, contact, resident } = await server.addCrew(stay);
  const { propertyId } = room;
  const checklistItem = { area: 'Kitchen', label: 'Oven' };
  const item = await staff.post(`/rooms/${room.id}/checklist-items`, {
    ...checklistItem,
    referencePhotoKey: await staff.upload(),
  });
  const template = await staff.post('/checklist-templates', { name: 'Single room', items: [checklistItem] });
  const rules = {
    propertyId,
    title: 'House rules',
    language: 'en',
    bodyMarkdown: '# Quiet\n\n- From **22:00**',
  };
  const document = await staff.post('/documents', rules);
  const defect = await server.addDefect(resident);
  const notice = await staff.post(`/properties/${propertyId}/notices`, { kind: 'water', ...stay });
  await resident.post('/messages', { text: 'Hello' });

  people = { resident, company: contact, staff };
  paramsOf = {
    ...sharing(
      {},
      `Home Reports ReportDefect RequestService Documents Messages Settings Outbox Updates Inbox Enquiry Portfolio Arrivals
      People Invite InviteCrew ImportRooms Today Clock TimeEntries Threads More AdminProperties AdminCompanies
      AdminAccounts FailedMail ApproveTogether ReferenceCoverage Templates NewTemplate ManageDocuments NewDocument
      Jobs Nights NightsStays Turnarounds LongDeparted HouseNotices NewHouseNotice`,
    ),
    ...sharing(
      { stayId: resident.stayId, itemId: item.id },
      'Stay CantGetIn AskToExtend MoveOut MoveOutChecklist MoveOutItem MoveOutSummary Inspection InspectionItem MoveInCheck MoveInNote',
    ),
    ...sharing({ propertyId }, 'PortfolioProperty PropertyFacts AdminProperty'),
    ...sharing({ roomId: room.id }, 'Room AdminRoom RoomChecklist ReferenceCapture'),
    ...sharing({ userId: resident.id }, 'Thread AdminPerson Person'),
    ...sharing({ id: document.id }, 'Document DocumentOverview NewVersion NewTranslation'),
    ...sharing({ id: template.id }, 'Template ApplyTemplate'),
    AdminCompany: { companyId: company.id },
    HouseNotice: { noticeId: notice.id },
    Case: { id: defect.id },
  };
});

const countOf = (component) => screen.UNSAFE_queryAllByType(component).length;

/** What is wrong with a route, opened by its link on a cold start, once its data has arrived. */
async function faultsOf({ name, path }) {
  if (!paramsOf[name]) return ['this test does not know the route'];
  await restartApp(`/${path.replace(/:(\w+)/g, (_, param) => paramsOf[name][param])}`);
  await waitFor(
    () => {
      if (!countOf(SCREENS[name]) && !countOf(ErrorState)) throw new Error(`${name} is not rendered`);
      if (queryClient.isFetching() || countOf(SkeletonList)) throw new Error(`${name} is still loading`);
    },
    { interval: 20 },
  );
  const failures = screen.UNSAFE_queryAllByType(ErrorState).map(({ props }) => String(props.error));
  return [...failures, ...new Set(nativeFaults(screen.toJSON()))];
}

test.each(ROLES)(
  'every route of the role %s is rendered, with nothing that a phone would refuse',
  async (role) => {
    await signInAs(people[role]);
    const { tabs, pushed } = routesOf(role);
    const faults = [];
    for (const route of [...tabs, ...pushed]) {
      faults.push(...(await faultsOf(route)).map((fault) => `${route.name}: ${fault}`));
    }
    expect(faults).toEqual([]);
  },
  300_000,
);
