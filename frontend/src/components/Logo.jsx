import { Image } from 'react-native';

export function Logo({ size = 32 }) {
  return (
    <Image
      aria-hidden
      alt=""
      source={require('../../assets/logo.png')}
      style={{ width: size, height: size }}
    />
  );
}
