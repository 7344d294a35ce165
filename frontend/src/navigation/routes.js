// Every screen behind sign-in: who may open it, its name and its address. screens.js has what each one renders.
import { ROLES } from '@tenant-housing/common/rules/limits';

const forRoles =
  (...roles) =>
  (name, path, options) => ({ name, path, roles, options });

const forEveryone = forRoles(...ROLES);
const forResidents = forRoles('resident');
const forContactsAndStaff = forRoles('company', 'staff');
const forStaff = forRoles('staff');
const forThoseWhoFillIn = forRoles('resident', 'staff');

export const ROUTES = [
  forStaff('More', 'more'),
  forStaff('AdminProperties', 'admin/properties'),
  forStaff('AdminProperty', 'admin/properties/:propertyId'),
  forStaff('AdminRoom', 'admin/rooms/:roomId'),
  forStaff('AdminCompanies', 'admin/companies'),
  forStaff('AdminCompany', 'admin/companies/:companyId'),
  forStaff('AdminAccounts', 'admin/people'),
  forStaff('AdminPerson', 'admin/people/:userId'),
  forStaff('LongDeparted', 'admin/long-departed'),
  forStaff('FailedMail', 'admin/mail'),

  forEveryone('Case', 'cases/:id'),

  forStaff('ReferenceCoverage', 'reference'),
  forStaff('ReferenceCapture', 'rooms/:roomId/reference'),
  forStaff('RoomChecklist', 'rooms/:roomId/checklist'),
  forStaff('Templates', 'templates'),
  forStaff('NewTemplate', 'templates/new'),
  forStaff('Template', 'templates/:id'),
  forStaff('ApplyTemplate', 'templates/:id/apply'),

  forResidents('Documents', 'documents'),
  // From iOS 26 a swipe anywhere goes back, and a signature is such a swipe.
  forResidents('Document', 'documents/:id', { fullScreenGestureEnabled: false }),
  forStaff('ManageDocuments', 'admin/documents'),
  forStaff('NewDocument', 'admin/documents/new'),
  forStaff('DocumentOverview', 'admin/documents/:id'),
  forStaff('NewVersion', 'admin/documents/:id/version'),
  forStaff('NewTranslation', 'admin/documents/:id/translation'),

  forResidents('Home', 'home'),
  forResidents('CantGetIn', 'stays/:stayId/help'),
  forResidents('AskToExtend', 'stays/:stayId/extend'),
  forStaff('PropertyFacts', 'properties/:propertyId/facts'),

  forContactsAndStaff('HouseNotices', 'house-notices'),
  forStaff('NewHouseNotice', 'house-notices/new'),
  forStaff('HouseNotice', 'house-notices/:noticeId'),

  forContactsAndStaff('Inbox', 'inbox'),
  forRoles('company')('Enquiry', 'enquiry'),

  forContactsAndStaff('Invite', 'invite'),
  forContactsAndStaff('InviteCrew', 'invite-crew'),
  forStaff('ImportRooms', 'admin/import-rooms'),

  forResidents('Messages', 'messages'),
  forStaff('Threads', 'threads'),
  forStaff('Thread', 'threads/:userId'),

  forEveryone('MoveOut', 'stays/:stayId/move-out'),
  forThoseWhoFillIn('MoveOutChecklist', 'stays/:stayId/move-out/items'),
  forThoseWhoFillIn('MoveOutItem', 'stays/:stayId/move-out/items/:itemId'),
  forThoseWhoFillIn('MoveOutSummary', 'stays/:stayId/move-out/summary'),
  forStaff('Inspection', 'stays/:stayId/move-out/inspection'),
  forStaff('InspectionItem', 'stays/:stayId/move-out/inspection/:itemId'),
  forContactsAndStaff('ApproveTogether', 'move-out-approvals'),
  forResidents('MoveInCheck', 'stays/:stayId/move-in'),
  forResidents('MoveInNote', 'stays/:stayId/move-in/:itemId'),

  forEveryone('Outbox', 'outbox'),

  forContactsAndStaff('Portfolio', 'portfolio'),
  forContactsAndStaff('PortfolioProperty', 'portfolio/:propertyId'),
  forContactsAndStaff('Arrivals', 'arrivals'),
  forContactsAndStaff('Nights', 'nights'),
  forContactsAndStaff('NightsStays', 'nights/stays'),
  forContactsAndStaff('Room', 'rooms/:roomId'),
  forContactsAndStaff('People', 'people'),
  forContactsAndStaff('Person', 'people/:userId'),

  forResidents('Reports', 'reports'),
  forEveryone('ReportDefect', 'report'),
  forEveryone('RequestService', 'request'),

  forEveryone('Settings', 'settings'),

  forContactsAndStaff('Stay', 'stays/:stayId'),

  forStaff('Today', 'today'),
  forStaff('Jobs', 'jobs'),
  forStaff('Turnarounds', 'turnarounds'),
  forStaff('Clock', 'clock'),
  forStaff('TimeEntries', 'time'),

  forEveryone('Updates', 'updates'),
];
