import { ApplyTemplateScreen } from './screens/ApplyTemplateScreen';
import { ReferenceCaptureScreen } from './screens/ReferenceCaptureScreen';
import { ReferenceCoverageScreen } from './screens/ReferenceCoverageScreen';
import { RoomChecklistScreen } from './screens/RoomChecklistScreen';
import { TemplateScreen } from './screens/TemplateScreen';
import { TemplatesScreen } from './screens/TemplatesScreen';

const roles = ['staff'];

export default [
  { name: 'ReferenceCoverage', path: 'reference', roles, getComponent: () => ReferenceCoverageScreen },
  {
    name: 'ReferenceCapture',
    path: 'rooms/:roomId/reference',
    roles,
    getComponent: () => ReferenceCaptureScreen,
  },
  { name: 'RoomChecklist', path: 'rooms/:roomId/checklist', roles, getComponent: () => RoomChecklistScreen },
  { name: 'Templates', path: 'templates', roles, getComponent: () => TemplatesScreen },
  { name: 'NewTemplate', path: 'templates/new', roles, getComponent: () => TemplateScreen },
  { name: 'Template', path: 'templates/:id', roles, getComponent: () => TemplateScreen },
  { name: 'ApplyTemplate', path: 'templates/:id/apply', roles, getComponent: () => ApplyTemplateScreen },
];
