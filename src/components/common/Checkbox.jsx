import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import Column from './Column';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Checkbox({
  label,
  hint,
  checked,
  onChange,
  disabled,
  hideLabel,
  style,
}) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={Boolean(checked)}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
    >
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={checked ? colors.brand : colors.inputOutline}
      />
      {!hideLabel && (
        <Column gap="none" grow>
          <Text variant="strong">{label}</Text>
          {Boolean(hint) && <Text variant="supporting">{hint}</Text>}
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
});
