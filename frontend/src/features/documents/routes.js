import { forResidents, forStaff } from '../../utils/routes';
import { DocumentOverviewScreen } from './screens/DocumentOverviewScreen';
import { DocumentScreen } from './screens/DocumentScreen';
import { DocumentsScreen } from './screens/DocumentsScreen';
import { ManageDocumentsScreen } from './screens/ManageDocumentsScreen';
import { NewDocumentScreen, NewTranslationScreen, NewVersionScreen } from './screens/PublishingScreens';

export default [
  forResidents('Documents', 'documents', () => DocumentsScreen),
  forResidents('Document', 'documents/:id', () => DocumentScreen, {
    // From iOS 26 a swipe anywhere goes back, and a signature is such a swipe.
    options: { fullScreenGestureEnabled: false },
  }),
  forStaff('ManageDocuments', 'admin/documents', () => ManageDocumentsScreen),
  forStaff('NewDocument', 'admin/documents/new', () => NewDocumentScreen),
  forStaff('DocumentOverview', 'admin/documents/:id', () => DocumentOverviewScreen),
  forStaff('NewVersion', 'admin/documents/:id/version', () => NewVersionScreen),
  forStaff('NewTranslation', 'admin/documents/:id/translation', () => NewTranslationScreen),
];
