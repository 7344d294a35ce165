export const STATE_LOOKS = {
  waiting: { icon: 'clock-outline', tone: 'amber' },
  sending: { icon: 'sync', tone: 'blue' },
  attention: { icon: 'alert-circle', tone: 'red' },
  sent: { icon: 'check', tone: 'green' },
};

/** The state that speaks for several entries, and how many it speaks for. */
export function summarise(entries) {
  const stuck = entries.filter((entry) => entry.state === 'attention');
  if (stuck.length) return { state: 'attention', count: stuck.length };
  return {
    state: entries.some((entry) => entry.state === 'sending') ? 'sending' : 'waiting',
    count: entries.length,
  };
}
