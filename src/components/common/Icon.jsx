import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../../theme';

export default function Icon({ name, size = 18, color = colors.muted, style }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={style}
    />
  );
}
