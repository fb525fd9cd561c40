import LinearGradient from 'react-native-linear-gradient';

const DIRECTIONS = {
  right: { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } },
  down: { start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } },
};

export default function Gradient({ colors, direction, style }) {
  return (
    <LinearGradient
      pointerEvents="none"
      colors={colors}
      style={style}
      {...DIRECTIONS[direction]}
    />
  );
}
