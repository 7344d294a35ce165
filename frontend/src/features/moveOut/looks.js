export const CONDITION_LOOKS = {
  ok: { icon: 'check-circle', tone: 'green' },
  damaged: { icon: 'alert', tone: 'amber' },
  missing: { icon: 'close-circle', tone: 'red' },
};

export const STATUS_LOOKS = {
  draft: { icon: 'clipboard-text-outline', tone: 'neutral' },
  submitted: { icon: 'send-outline', tone: 'blue' },
  returned: { icon: 'undo', tone: 'amber' },
  approved: { icon: 'check-circle', tone: 'green' },
  withdrawn: { icon: 'calendar-arrow-right', tone: 'neutral' },
};

export const DAMAGE_FOUND = { icon: 'alert-octagon-outline', tone: 'red' };

export const STANCE_LOOKS = {
  agrees: { icon: 'check-circle-outline', tone: 'green' },
  disagrees: { icon: 'comment-alert-outline', tone: 'purple' },
};

/** What happens to a move-out without changing its status. */
export const EVENT_LOOKS = {
  late_note: { icon: 'clock-outline', tone: 'neutral' },
  inspected: { icon: 'clipboard-search-outline', tone: 'blue' },
  damage_found: DAMAGE_FOUND,
  damage_agreed: STANCE_LOOKS.agrees,
  damage_disputed: STANCE_LOOKS.disagrees,
  damage_withdrawn: { icon: 'undo', tone: 'neutral' },
};
