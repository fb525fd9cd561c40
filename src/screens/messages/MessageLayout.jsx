import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../components/common';
import { colors, space } from '../../theme';
import Bubble from './Bubble';

/** Attachments, then the words, then a line of small print, on the sender's side. */
export default function MessageLayout({ isOurs, body, attachments, children }) {
  return (
    <View style={[styles.message, isOurs && styles.ours]}>
      {attachments}
      {body !== '' && (
        <Bubble isOurs={isOurs}>
          <Text selectable color={isOurs ? colors.onBrand : colors.heading}>
            {body}
          </Text>
        </Bubble>
      )}
      <Row gap="xs" style={styles.smallPrint}>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    width: '82%',
    alignItems: 'flex-start',
    gap: space.xs,
    paddingVertical: space.xs,
  },
  ours: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  smallPrint: { maxWidth: '100%', paddingHorizontal: space.xs },
});
