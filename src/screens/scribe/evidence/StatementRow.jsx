import { StyleSheet } from 'react-native';
import { Column, Icon, Text, Touchable } from '../../../components/common';
import { colors, radii, space, tones } from '../../../theme';

export default function StatementRow({ statement: { text, flags }, onPress }) {
  const isFlagged = flags.length > 0;
  return (
    <Touchable
      style={[styles.row, isFlagged && styles.flagged]}
      onPress={onPress}
    >
      {isFlagged && <Icon name="flag" color={tones.amber.text} />}
      <Column gap="xs" grow>
        <Text variant="supporting" color={colors.heading}>
          {text}
        </Text>
        {flags.map(({ message }) => (
          <Text key={message} variant="label" color={tones.amber.text}>
            {message}
          </Text>
        ))}
      </Column>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  flagged: { backgroundColor: tones.amber.fill },
});
