import { linesOf } from '@chicory/domain/richText';
import { Text as Span, StyleSheet, View } from 'react-native';
import { Column, Text } from '../../components/common';
import { colors, fonts, space } from '../../theme';

function markerOf(lines, index) {
  if (lines[index].list === 'ul') {
    return '•';
  }
  const before = lines.slice(0, index);
  return `${index - before.findLastIndex(line => line.list !== 'ol')}.`;
}

export default function RichText({ html }) {
  const lines = linesOf(html);
  return (
    <Column gap="xs">
      {lines.map((line, index) => (
        <View key={index} style={styles.line}>
          {line.list && (
            <Text style={styles.marker}>{markerOf(lines, index)}</Text>
          )}
          <Text selectable style={styles.words}>
            {line.runs.map((run, position) => (
              <Span
                key={position}
                style={[run.bold && styles.bold, run.italic && styles.italic]}
              >
                {run.text}
              </Span>
            ))}
          </Text>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm, minHeight: space.sm },
  marker: { minWidth: space.lg, textAlign: 'right' },
  words: { flex: 1 },
  bold: { fontFamily: fonts.bold, color: colors.heading },
  // Manrope has no italic, and iOS does not slant an upright font.
  italic: { fontFamily: fonts.system, fontStyle: 'italic' },
});
