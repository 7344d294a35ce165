import { forContactsAndStaff, forStaff } from '../../utils/routes';
import { ImportRoomsScreen } from './screens/ImportRoomsScreen';
import { InviteCrewScreen } from './screens/InviteCrewScreen';
import { InviteScreen } from './screens/InviteScreen';

export default [
  forContactsAndStaff('Invite', 'invite', () => InviteScreen),
  forContactsAndStaff('InviteCrew', 'invite-crew', () => InviteCrewScreen),
  forStaff('ImportRooms', 'admin/import-rooms', () => ImportRoomsScreen),
];
