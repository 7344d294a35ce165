export { EntryPill } from './components/EntryPill';
export { OfflineBanner } from './components/OfflineBanner';
export { OutboxBadge } from './components/OutboxBadge';
export { STATE_LOOKS, summarise } from './entryStates';
