import { Children, Fragment } from 'react';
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
        <Row spread style={[styles.aside, action && styles.withAction]}>
          <SectionLabel>{title}</SectionLabel>
          {action && <TextButton small style={styles.action} {...action} />}
        </Row>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {Boolean(footnote) && (
        <View style={styles.aside}>
          <Text variant="supporting">{footnote}</Text>
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  aside: { paddingHorizontal: space.xs },
  // The action's tall target must not push the label away from its card.
  withAction: { marginTop: -space.md, marginBottom: -space.sm },
  action: { alignItems: 'flex-end' },
  card: { gap: 0, padding: 0 },
  divider: { marginHorizontal: space.lg },
});
