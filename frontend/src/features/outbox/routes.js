import { forEveryone } from '../../utils/routes';
import { OutboxScreen } from './screens/OutboxScreen';

export default [forEveryone('Outbox', 'outbox', () => OutboxScreen)];
