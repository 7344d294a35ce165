import { ChecklistScreen } from './screens/ChecklistScreen';
import { InspectionScreen } from './screens/InspectionScreen';
import { ItemScreen } from './screens/ItemScreen';
import { MoveInCheckScreen } from './screens/MoveInCheckScreen';
import { MoveInNoteScreen } from './screens/MoveInNoteScreen';
import { MoveOutScreen } from './screens/MoveOutScreen';
import { SummaryScreen } from './screens/SummaryScreen';

const FILL_IN = ['resident', 'staff'];

export default [
  {
    name: 'MoveOut',
    path: 'stays/:stayId/move-out',
    roles: [...FILL_IN, 'company'],
    component: MoveOutScreen,
  },
  {
    name: 'MoveOutChecklist',
    path: 'stays/:stayId/move-out/items',
    roles: FILL_IN,
    component: ChecklistScreen,
  },
  {
    name: 'MoveOutItem',
    path: 'stays/:stayId/move-out/items/:itemId',
    roles: FILL_IN,
    component: ItemScreen,
  },
  {
    name: 'MoveOutSummary',
    path: 'stays/:stayId/move-out/summary',
    roles: FILL_IN,
    component: SummaryScreen,
  },
  {
    name: 'Inspection',
    path: 'stays/:stayId/move-out/inspection',
    roles: ['staff'],
    component: InspectionScreen,
  },
  { name: 'MoveInCheck', path: 'stays/:stayId/move-in', roles: ['resident'], component: MoveInCheckScreen },
  {
    name: 'MoveInNote',
    path: 'stays/:stayId/move-in/:itemId',
    roles: ['resident'],
    component: MoveInNoteScreen,
  },
];
