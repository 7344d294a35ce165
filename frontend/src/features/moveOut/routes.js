import { forEveryone, forResidents, forRoles, forStaff } from '../../utils/routes';
import { ChecklistScreen } from './screens/ChecklistScreen';
import { InspectionScreen } from './screens/InspectionScreen';
import { ItemScreen } from './screens/ItemScreen';
import { MoveInCheckScreen } from './screens/MoveInCheckScreen';
import { MoveInNoteScreen } from './screens/MoveInNoteScreen';
import { MoveOutScreen } from './screens/MoveOutScreen';
import { SummaryScreen } from './screens/SummaryScreen';

const forThoseWhoFillIn = forRoles('resident', 'staff');

export default [
  forEveryone('MoveOut', 'stays/:stayId/move-out', () => MoveOutScreen),
  forThoseWhoFillIn('MoveOutChecklist', 'stays/:stayId/move-out/items', () => ChecklistScreen),
  forThoseWhoFillIn('MoveOutItem', 'stays/:stayId/move-out/items/:itemId', () => ItemScreen),
  forThoseWhoFillIn('MoveOutSummary', 'stays/:stayId/move-out/summary', () => SummaryScreen),
  forStaff('Inspection', 'stays/:stayId/move-out/inspection', () => InspectionScreen),
  forResidents('MoveInCheck', 'stays/:stayId/move-in', () => MoveInCheckScreen),
  forResidents('MoveInNote', 'stays/:stayId/move-in/:itemId', () => MoveInNoteScreen),
];
