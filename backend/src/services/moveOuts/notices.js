/** What `notify` takes, for a notice that leads to a stay's move-out. */
export const moveOutNotice = (text, stay) => ({
  text,
  params: { room: stay.roomLabel, property: stay.propertyName, end: stay.end },
  link: `/stays/${stay.id}/move-out`,
});
