import { ApplyTemplateScreen } from './screens/ApplyTemplateScreen';
import { ReferenceCaptureScreen } from './screens/ReferenceCaptureScreen';
import { ReferenceCoverageScreen } from './screens/ReferenceCoverageScreen';
import { RoomChecklistScreen } from './screens/RoomChecklistScreen';
import { TemplateScreen } from './screens/TemplateScreen';
import { TemplatesScreen } from './screens/TemplatesScreen';

const roles = ['staff'];

export default [
  { name: 'ReferenceCoverage', path: 'reference', roles, component: ReferenceCoverageScreen },
  { name: 'ReferenceCapture', path: 'rooms/:roomId/reference', roles, component: ReferenceCaptureScreen },
  { name: 'RoomChecklist', path: 'rooms/:roomId/checklist', roles, component: RoomChecklistScreen },
  { name: 'Templates', path: 'templates', roles, component: TemplatesScreen },
  { name: 'NewTemplate', path: 'templates/new', roles, component: TemplateScreen },
  { name: 'Template', path: 'templates/:id', roles, component: TemplateScreen },
  { name: 'ApplyTemplate', path: 'templates/:id/apply', roles, component: ApplyTemplateScreen },
];
