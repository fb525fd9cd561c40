import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Card from './Card';
import Column from './Column';
import Divider from './Divider';
import Row from './Row';
import SectionLabel from './SectionLabel';
import Text from './Text';
import TextButton from './TextButton';

/** A label over one card of rows. */
export default function Section({ title, action, footnote, children, style }) {
  return (
    <Column gap="sm" style={style}>
      {Boolean(title) && (
        <Row spread wrap style={styles.aside}>
          <SectionLabel>{title}</SectionLabel>
          {action && <TextButton small style={styles.action} {...action} />}
        </Row>
      )}
      <Card style={styles.card}>
        <View style={styles.rows}>
          {Children.map(children, row => (
            <View style={styles.row}>
              <Divider style={styles.divider} />
              {row}
            </View>
          ))}
        </View>
      </Card>
      {Boolean(footnote) && (
        <Text variant="supporting" style={styles.aside}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  aside: { paddingHorizontal: space.xs },
  // The action's tall target must not push the label away from its card.
  action: { alignItems: 'flex-end', marginVertical: -space.sm },
  card: { padding: 0 },
  // Each row has a line on top. The first falls on the card's own border, and
  // that of a row which draws nothing is clipped away.
  rows: { marginTop: -1 },
  row: { overflow: 'hidden' },
  divider: { position: 'absolute', left: space.lg, right: space.lg },
});
