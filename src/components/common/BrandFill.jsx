import { StyleSheet } from 'react-native';
import useDevice from '../../hooks/useDevice';
import { gradients } from '../../theme';

/** The brand gradient behind its siblings. The parent rounds and clips it. */
export default function BrandFill({ style }) {
  const { Gradient } = useDevice();
  return (
    <Gradient
      colors={gradients.brand}
      direction="right"
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
