// A covering index for sorting, filtering and searching open stays by project.
export const stayLists = ({ index }) =>
  index('stays', ['projectKey', 'userId', 'end', 'start', 'id', 'roomId', 'companyId', 'closedAt'], {
    where: '"closedAt" is null',
    name: 'stays_open_by_project',
  });
