/**
 * A crew whose room has a checklist of `labels`, each with a reference photo. The stay begins today, so it is held
 * to those photos, and ends in five days, so its move-out is open. `fields` are the resident's.
 */
export async function addLeavingCrew(server, { labels = ['Oven', 'Sink', 'Bed'], ...fields } = {}) {
  const { staff, day } = server;
  const crew = await server.addCrew({ start: day(0), end: day(5), ...fields });
  const items = [];
  for (const [index, label] of labels.entries()) {
    const area = index < labels.length / 2 ? 'Kitchen' : 'Bedroom';
    const referencePhotoKey = await staff.upload();
    items.push(
      await staff.post(`/rooms/${crew.room.id}/checklist-items`, { area, label, referencePhotoKey }),
    );
  }

  const path = `/stays/${crew.resident.stayId}/move-out`;
  const answer = (item, body, who = crew.resident) =>
    who.put(`${path}/answers/${item.id}`, { condition: 'ok', ...body });

  /** Answers what is still unanswered as OK, and submits. */
  async function submit(body) {
    const { answers, items: asked } = await crew.resident.get(path);
    for (const item of asked) if (!answers.some(({ itemId }) => itemId === item.id)) await answer(item);
    return crew.resident.post(`${path}/submit`, body);
  }

  return { ...crew, items, path, answer, submit };
}
