import { StyleSheet } from 'react-native';
import { Column, Icon, Text, Touchable } from '../../../components/common';
import { space, tones } from '../../../theme';

export default function SourcesToggle({ title, count, isExpanded, onChange }) {
  const words = `Sources for ${count} ${count === 1 ? 'statement' : 'statements'}`;
  return (
    <Touchable
      label={`${words} in ${title}`}
      aria-expanded={isExpanded}
      style={styles.toggle}
      onPress={() => onChange(!isExpanded)}
    >
      <Icon name="format-quote-open" color={tones.violet.text} />
      <Column grow>
        <Text variant="label" color={tones.violet.text}>
          {words}
        </Text>
      </Column>
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        size={20}
        color={tones.violet.text}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -space.sm,
  },
});
