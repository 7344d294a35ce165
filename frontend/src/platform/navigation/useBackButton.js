import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Android's Back calls `onBack`, where it would otherwise leave the screen or the app. */
export function useBackButton(onBack) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
