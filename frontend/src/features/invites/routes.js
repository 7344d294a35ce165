import { ImportRoomsScreen } from './screens/ImportRoomsScreen';
import { InviteCrewScreen } from './screens/InviteCrewScreen';
import { InviteScreen } from './screens/InviteScreen';

const roles = ['company', 'staff'];

export default [
  { name: 'Invite', path: 'invite', roles, getComponent: () => InviteScreen },
  { name: 'InviteCrew', path: 'invite-crew', roles, getComponent: () => InviteCrewScreen },
  {
    name: 'ImportRooms',
    path: 'admin/import-rooms',
    roles: ['staff'],
    getComponent: () => ImportRoomsScreen,
  },
];
