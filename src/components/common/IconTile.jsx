import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../../theme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'blue', size = 40, style }) {
  const { text, fill } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: fill },
        style,
      ]}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
