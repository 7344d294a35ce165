/** A filter for a query on `rooms`: the room has a checklist, and a photo of each item that needs no retake. */
export const hasCompleteReferences = (eb) =>
  eb.exists(
    eb
      .selectFrom('checklistCounts as complete')
      .select('complete.roomId')
      .whereRef('complete.roomId', '=', 'rooms.id')
      .where('complete.itemCount', '>', 0)
      .where('complete.missingCount', '=', 0)
      .where('complete.retakeCount', '=', 0),
  );
