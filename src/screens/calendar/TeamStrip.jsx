import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, Row, Text, Touchable } from '../../components/common';
import { colors, space, TOUCH_TARGET } from '../../theme';
import firstNameOf from './firstNameOf';

/** Names the day's columns, and turns to the rest of a team too large to fit. */
export default function TeamStrip({
  practitioners,
  page,
  pageCount,
  onNextPage,
}) {
  return (
    <Row gap="none" style={styles.strip}>
      <View style={styles.corner}>
        {pageCount > 1 && (
          <Touchable
            label={`More practitioners, page ${page + 1} of ${pageCount}`}
            onPress={onNextPage}
            style={styles.more}
          >
            <Icon
              name="account-arrow-right-outline"
              size={22}
              color={colors.brand}
            />
            <Text variant="caption" color={colors.brand}>
              {page + 1}/{pageCount}
            </Text>
          </Touchable>
        )}
      </View>
      {practitioners.map(({ id, name }) => (
        <View
          key={id}
          accessible
          role="heading"
          aria-label={name}
          style={styles.person}
        >
          <Avatar id={id} name={name} size={32} />
          <Text variant="label" numberOfLines={1}>
            {firstNameOf(name)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingBottom: space.xs },
  corner: { width: TOUCH_TARGET },
  more: { alignItems: 'center', justifyContent: 'center' },
  person: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2 },
});
