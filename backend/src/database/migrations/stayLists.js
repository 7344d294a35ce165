// Holds all that sorting, filtering and searching by project ask of an open stay.
export const stayLists = ({ index }) =>
  index('stays', ['projectKey', 'userId', 'end', 'start', 'id', 'roomId', 'companyId', 'closedAt'], {
    where: '"closedAt" is null',
    name: 'stays_open_by_project',
  });
