// What each route draws, under the route's name. Home is not here, since it must not wait for this part.
import '../config/zod';

export { LongDepartedScreen as LongDeparted } from '../features/admin/screens/LongDepartedScreen';
export { MoreScreen as More } from '../features/admin/screens/MoreScreen';
export {
  PropertiesScreen as AdminProperties,
  PropertyScreen as AdminProperty,
} from '../features/admin/screens/PropertyScreens';
export { RoomSettingsScreen as AdminRoom } from '../features/admin/screens/RoomSettingsScreen';
export {
  CompaniesScreen as AdminCompanies,
  CompanyScreen as AdminCompany,
} from '../features/admin/screens/CompanyScreens';
export { AccountsScreen as AdminAccounts } from '../features/admin/screens/AccountsScreen';
export { AccountScreen as AdminPerson } from '../features/admin/screens/AccountScreen';
export { FailedMailScreen as FailedMail } from '../features/admin/screens/FailedMailScreen';
export { CaseScreen as Case } from '../features/cases/screens/CaseScreen';
export { ReferenceCoverageScreen as ReferenceCoverage } from '../features/checklists/screens/ReferenceCoverageScreen';
export { ReferenceCaptureScreen as ReferenceCapture } from '../features/checklists/screens/ReferenceCaptureScreen';
export { RoomChecklistScreen as RoomChecklist } from '../features/checklists/screens/RoomChecklistScreen';
export { TemplatesScreen as Templates } from '../features/checklists/screens/TemplatesScreen';
export {
  TemplateScreen as NewTemplate,
  TemplateScreen as Template,
} from '../features/checklists/screens/TemplateScreen';
export { ApplyTemplateScreen as ApplyTemplate } from '../features/checklists/screens/ApplyTemplateScreen';
export { DocumentsScreen as Documents } from '../features/documents/screens/DocumentsScreen';
export { DocumentScreen as Document } from '../features/documents/screens/DocumentScreen';
export { ManageDocumentsScreen as ManageDocuments } from '../features/documents/screens/ManageDocumentsScreen';
export {
  NewDocumentScreen as NewDocument,
  NewVersionScreen as NewVersion,
  NewTranslationScreen as NewTranslation,
} from '../features/documents/screens/PublishingScreens';
export { DocumentOverviewScreen as DocumentOverview } from '../features/documents/screens/DocumentOverviewScreen';
export { CantGetInScreen as CantGetIn } from '../features/home/screens/CantGetInScreen';
export { AskToExtendScreen as AskToExtend } from '../features/home/screens/AskToExtendScreen';
export { PropertyFactsScreen as PropertyFacts } from '../features/home/screens/PropertyFactsScreen';

export { HouseNoticesScreen as HouseNotices } from '../features/houseNotices/screens/HouseNoticesScreen';
export {
  HouseNoticeScreen as HouseNotice,
  NewHouseNoticeScreen as NewHouseNotice,
} from '../features/houseNotices/screens/NoticeFormScreens';
export { EnquiryScreen as Enquiry } from '../features/inbox/screens/EnquiryScreen';
export { InboxScreen as Inbox } from '../features/inbox/screens/InboxScreen';
export { InviteScreen as Invite } from '../features/invites/screens/InviteScreen';
export { InviteCrewScreen as InviteCrew } from '../features/invites/screens/InviteCrewScreen';
export { ImportRoomsScreen as ImportRooms } from '../features/invites/screens/ImportRoomsScreen';
export {
  MessagesScreen as Messages,
  ThreadScreen as Thread,
} from '../features/messages/screens/ThreadScreens';
export { ThreadsScreen as Threads } from '../features/messages/screens/ThreadsScreen';
export { MoveOutScreen as MoveOut } from '../features/moveOut/screens/MoveOutScreen';
export { ChecklistScreen as MoveOutChecklist } from '../features/moveOut/screens/ChecklistScreen';
export { ItemScreen as MoveOutItem } from '../features/moveOut/screens/ItemScreen';
export { SummaryScreen as MoveOutSummary } from '../features/moveOut/screens/SummaryScreen';
export { InspectionScreen as Inspection } from '../features/moveOut/screens/InspectionScreen';
export { InspectionItemScreen as InspectionItem } from '../features/moveOut/screens/InspectionItemScreen';
export { ApproveTogetherScreen as ApproveTogether } from '../features/moveOut/screens/ApproveTogetherScreen';
export { MoveInCheckScreen as MoveInCheck } from '../features/moveOut/screens/MoveInCheckScreen';
export { MoveInNoteScreen as MoveInNote } from '../features/moveOut/screens/MoveInNoteScreen';
export { OutboxScreen as Outbox } from '../features/outbox/screens/OutboxScreen';
export {
  PortfolioScreen as Portfolio,
  PortfolioScreen as PortfolioProperty,
} from '../features/portfolio/screens/PortfolioScreen';
export { ArrivalsScreen as Arrivals } from '../features/portfolio/screens/ArrivalsScreen';
export { RoomScreen as Room } from '../features/portfolio/screens/RoomScreen';
export { NightsScreen as Nights } from '../features/portfolio/screens/NightsScreen';
export { NightsStaysScreen as NightsStays } from '../features/portfolio/screens/NightsStaysScreen';
export { PeopleScreen as People } from '../features/portfolio/screens/PeopleScreen';
export { PersonScreen as Person } from '../features/people/screens/PersonScreen';
export { ReportsScreen as Reports } from '../features/reports/screens/ReportsScreen';
export { ReportDefectScreen as ReportDefect } from '../features/reports/screens/ReportDefectScreen';
export { RequestServiceScreen as RequestService } from '../features/reports/screens/RequestServiceScreen';
export { SettingsScreen as Settings } from '../features/settings/screens/SettingsScreen';
export { StayScreen as Stay } from '../features/stays/screens/StayScreen';
export { JobsScreen as Jobs } from '../features/today/screens/JobsScreen';
export { TurnaroundsScreen as Turnarounds } from '../features/today/screens/TurnaroundsScreen';
export { TodayScreen as Today } from '../features/today/screens/TodayScreen';
export { ClockScreen as Clock } from '../features/today/screens/ClockScreen';
export { TimeEntriesScreen as TimeEntries } from '../features/today/screens/TimeEntriesScreen';
export { UpdatesScreen as Updates } from '../features/updates/screens/UpdatesScreen';

export { FetchAhead } from '../features/home/components/FetchAhead';
export { fetchReportPlacesAhead } from '../services/reportPlaces';
