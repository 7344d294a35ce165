import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

/** Like `setParams`, but Android's Back undoes each change before it leaves the screen. */
export function usePushParams() {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const [earlier, setEarlier] = useState([]);

  useFocusEffect(
    useCallback(() => {
      if (earlier.length === 0) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        navigation.replaceParams(earlier.at(-1));
        setEarlier(earlier.slice(0, -1));
        return true;
      });
      return () => subscription.remove();
    }, [earlier, navigation]),
  );

  return (changed) => {
    setEarlier([...earlier, params]);
    navigation.setParams(changed);
  };
}
