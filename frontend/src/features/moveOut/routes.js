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
    getComponent: () => MoveOutScreen,
  },
  {
    name: 'MoveOutChecklist',
    path: 'stays/:stayId/move-out/items',
    roles: FILL_IN,
    getComponent: () => ChecklistScreen,
  },
  {
    name: 'MoveOutItem',
    path: 'stays/:stayId/move-out/items/:itemId',
    roles: FILL_IN,
    getComponent: () => ItemScreen,
  },
  {
    name: 'MoveOutSummary',
    path: 'stays/:stayId/move-out/summary',
    roles: FILL_IN,
    getComponent: () => SummaryScreen,
  },
  {
    name: 'Inspection',
    path: 'stays/:stayId/move-out/inspection',
    roles: ['staff'],
    getComponent: () => InspectionScreen,
  },
  {
    name: 'MoveInCheck',
    path: 'stays/:stayId/move-in',
    roles: ['resident'],
    getComponent: () => MoveInCheckScreen,
  },
  {
    name: 'MoveInNote',
    path: 'stays/:stayId/move-in/:itemId',
    roles: ['resident'],
    getComponent: () => MoveInNoteScreen,
  },
];
