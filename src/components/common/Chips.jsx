import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Chip from './Chip';

const GROUP_ROLES = { radio: 'radiogroup', tab: 'tablist' };

/**
 * One choice among a few, on a line that scrolls or on lines that `wrap`.
 * `bleed` lets the line scroll under the page's gutter.
 */
export default function Chips({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  disabled,
  wrap,
  bleed,
  style,
  chipStyle,
}) {
  // A ScrollView ignores aria-label.
  const group = { role: GROUP_ROLES[role], accessibilityLabel: label };
  const chips = options.map(option => (
    <Chip
      key={String(option.value)}
      role={role}
      label={option.label}
      icon={option.icon}
      selected={option.value === value}
      disabled={disabled}
      onPress={() => onChange(option.value)}
      style={chipStyle}
    />
  ));

  if (wrap) {
    return (
      <View style={[styles.wrap, style]} {...group}>
        {chips}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, bleed && styles.bleed, style]}
      contentContainerStyle={[styles.line, bleed && styles.bleedLine]}
      {...group}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  line: { gap: space.sm },
  bleed: { marginHorizontal: -space.gutter },
  bleedLine: { paddingHorizontal: space.gutter },
});
