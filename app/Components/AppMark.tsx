import { GAP } from '@Constants/layout';
import { Image } from 'react-native';

export function AppMark({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      source={require('../../assets/images/icon.png')}
      style={{ width: size, height: size, borderRadius: size * 0.225, marginVertical: GAP }}
    />
  );
}
