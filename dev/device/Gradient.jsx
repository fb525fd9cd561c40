import { View } from 'react-native';

const DIRECTIONS = { right: 'to right', down: 'to bottom' };

export default function Gradient({ colors, direction, style }) {
  const backgroundImage = `linear-gradient(${DIRECTIONS[direction]}, ${colors.join(', ')})`;
  return <View style={[style, { backgroundImage }]} />;
}
