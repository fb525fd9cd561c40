import { WEEKDAY_NAMES } from '@chicory/domain/weekdays';
import { StyleSheet } from 'react-native';
import {
  IconButton,
  Row,
  Text,
  Touchable,
  useTextScale,
} from '../../../components/common';
import { useGetLocationsQuery } from '../../../store/practiceApi';
import { colors, radii, space } from '../../../theme';

const DAY_WIDTH = 38;

export default function DayRow({ weekday, spans, onAdd, onEdit }) {
  const { data: locations = [] } = useGetLocationsQuery();
  const day = WEEKDAY_NAMES[weekday];
  const width = DAY_WIDTH * useTextScale();
  const placeOf = span =>
    locations.find(({ id }) => id === span.locationId)?.name ?? 'Any location';

  return (
    <Row gap="xs" style={styles.row}>
      <Text variant="strong" aria-label={day} style={{ width }}>
        {day.slice(0, 3)}
      </Text>
      <Row wrap style={styles.spans}>
        {spans.length === 0 && <Text variant="supporting">Not working</Text>}
        {spans.map(span => (
          <Touchable
            key={span.id}
            label={`${day}, ${span.start} to ${span.end}, ${placeOf(span)}`}
            onPress={() => onEdit(span)}
            style={styles.span}
          >
            <Text variant="label" color={colors.brand}>
              {span.start}–{span.end}
            </Text>
            <Text variant="caption" color={colors.secondary} numberOfLines={1}>
              {placeOf(span)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <IconButton
        icon="plus"
        label={`Add hours on ${day}`}
        color={colors.brand}
        needsNetwork
        onPress={onAdd}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.lg, paddingVertical: 6 },
  spans: { flex: 1, gap: 6 },
  span: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.control,
    backgroundColor: colors.brandTint,
  },
});
