import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../../theme';
import Icon from '../Icon';
import SettingsRow from '../SettingsRow';
import Text from '../Text';
import Sheet from './Sheet';

function Choice({ chosen, ...props }) {
  return (
    <SettingsRow
      role="radio"
      aria-checked={chosen}
      right={
        <Icon
          name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
          size={22}
          color={chosen ? colors.brand : colors.inputOutline}
        />
      }
      style={[styles.row, chosen && styles.chosen]}
      {...props}
    />
  );
}

/** Picks one option. With no `value` it is a menu, and its rows are buttons. */
export default function OptionSheet({
  visible,
  title,
  options,
  value,
  empty = 'Nothing to choose from yet.',
  onPick,
  onClose,
}) {
  function pick(option) {
    onClose();
    onPick(option.value);
  }

  function renderOption(option) {
    const key = String(option.value);
    const row = {
      label: option.label,
      hint: option.hint,
      icon: option.icon,
      onPress: () => pick(option),
    };
    return value === undefined ? (
      <SettingsRow key={key} style={styles.row} {...row} />
    ) : (
      <Choice key={key} chosen={option.value === value} {...row} />
    );
  }

  const whenEmpty = typeof empty === 'string' ? <Text>{empty}</Text> : empty;

  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      {options.length > 0 ? (
        <View style={styles.rows}>{options.map(renderOption)}</View>
      ) : (
        whenEmpty
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.sm },
  row: {
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
    borderRadius: radii.control,
  },
  chosen: { backgroundColor: colors.brandTint },
});
