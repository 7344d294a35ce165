import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { onForegroundChange } from '../../platform/lifecycle/foreground';

const SHOWN_FOR = 30_000;

/** `[isShown, toggle]` for a secret, which hides again after 30 seconds, or when the screen or the app is left. */
export function useReveal() {
  const navigation = useNavigation();
  const [isShown, setShown] = useState(false);

  useEffect(() => {
    if (!isShown) return undefined;
    const hide = () => setShown(false);
    const timer = setTimeout(hide, SHOWN_FOR);
    const stops = [
      () => clearTimeout(timer),
      navigation.addListener('blur', hide),
      onForegroundChange((isInFront) => isInFront || hide()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [isShown, navigation]);

  return [isShown, () => setShown(!isShown)];
}
