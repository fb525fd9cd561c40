import { formatDate } from '@chicory/domain/dates';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../../components/common';
import { space, tones } from '../../../theme';

export default function HolidayBanner({ holidays }) {
  if (holidays.length === 0) {
    return null;
  }
  const names = holidays.map(
    ({ date, title }) => `${formatDate(date, 'ddd D')}: ${title}`,
  );
  return (
    <Row gap="sm" style={styles.banner}>
      <Icon name="calendar-star" color={tones.violet.text} />
      <Text variant="label" color={tones.violet.text} numberOfLines={3}>
        {names.join(' · ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: tones.violet.fill,
  },
});
