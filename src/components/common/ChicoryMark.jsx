import { Image } from 'react-native';

export default function ChicoryMark({ size = 40, style }) {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/mark.png')}
      style={[{ width: size, height: size }, style]}
    />
  );
}
