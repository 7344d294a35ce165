import { useNavigation } from '@react-navigation/native';
import { pushParams } from './paramsHistory';

/** Like `setParams`, but the browser's Back undoes each change. */
export function usePushParams() {
  const navigation = useNavigation();
  return (changed) => navigation.dispatch(pushParams(changed));
}
