import { forEveryone } from '../../utils/routes';
import { CaseScreen } from './screens/CaseScreen';

export default [forEveryone('Case', 'cases/:id', () => CaseScreen)];
