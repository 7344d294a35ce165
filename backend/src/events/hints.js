export const channels = {
  staff: 'staff',
  company: (companyId) => `company:${companyId}`,
  user: (userId) => `user:${userId}`,
  session: (hash) => `session:${hash}`,
};

/**
 * After the commit, tells the sockets of `audience` that something changed. A hint carries ids and a status,
 * never content: the app fetches that through the policies.
 */
export function publish(call, event, { staff, companyId, userId, userIds = [] }, hint) {
  const audience = [
    staff && channels.staff,
    companyId && channels.company(companyId),
    userId && channels.user(userId),
    ...userIds.map(channels.user),
  ].filter(Boolean);
  // To Socket.IO an empty list of rooms means everyone.
  if (audience.length === 0) return;
  call.afterCommit.push(({ sockets }) => sockets?.to(audience).emit(event, { ...hint, by: call.user?.id }));
}

/** Where a record is, for its hint: an app then leaves its lists of other places alone. */
export const placeOf = ({ roomId, propertyId }) => ({ roomId, propertyId });

export function disconnect(call, channel) {
  call.afterCommit.push(({ sockets }) => sockets?.in(channel).disconnectSockets(true));
}
