import { forStaff } from '../../utils/routes';
import { ApplyTemplateScreen } from './screens/ApplyTemplateScreen';
import { ReferenceCaptureScreen } from './screens/ReferenceCaptureScreen';
import { ReferenceCoverageScreen } from './screens/ReferenceCoverageScreen';
import { RoomChecklistScreen } from './screens/RoomChecklistScreen';
import { TemplateScreen } from './screens/TemplateScreen';
import { TemplatesScreen } from './screens/TemplatesScreen';

export default [
  forStaff('ReferenceCoverage', 'reference', () => ReferenceCoverageScreen),
  forStaff('ReferenceCapture', 'rooms/:roomId/reference', () => ReferenceCaptureScreen),
  forStaff('RoomChecklist', 'rooms/:roomId/checklist', () => RoomChecklistScreen),
  forStaff('Templates', 'templates', () => TemplatesScreen),
  forStaff('NewTemplate', 'templates/new', () => TemplateScreen),
  forStaff('Template', 'templates/:id', () => TemplateScreen),
  forStaff('ApplyTemplate', 'templates/:id/apply', () => ApplyTemplateScreen),
];
