export const MARKS = {
  notReady: { name: 'alert-circle-outline', tone: 'blue' },
  unconfirmed: { name: 'account-question-outline', tone: 'blue' },
  report: { name: 'wrench-outline', tone: 'red' },
  decision: { name: 'clipboard-check-outline', tone: 'amber' },
};
