import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { ErrorState } from '../../../components/common';
import usePracticeTime from '../../../hooks/usePracticeTime';
import { colors } from '../../../theme';
import useHolidays from '../useHolidays';
import HolidayBanner from './HolidayBanner';
import LoadingBlocks from './LoadingBlocks';
import { MINUTE_HEIGHT } from './measures';
import NowLine from './NowLine';
import openingMinute from './openingMinute';
import Ruler from './Ruler';
import SlotColumn from './SlotColumn';
import useTimeOff from './useTimeOff';
import VisitLayer from './VisitLayer';

/**
 * The 24 hours of each column. A column is a `date` and its `practitioner`,
 * or a date alone, which then holds the whole `team`.
 */
export default function TimeGrid({
  heading,
  columns,
  team,
  rulerWidth,
  slotMinutes,
  query,
}) {
  const time = usePracticeTime();
  const { width } = useWindowDimensions();
  const scroller = useRef(null);
  const dates = columns.map(({ date }) => date);
  const holidays = useHolidays(dates);
  const timeOff = useTimeOff(holidays);
  const grid = { columns, columnWidth: (width - rulerWidth) / columns.length };

  function showUsefulHours() {
    const visits = query.data ?? [];
    const minute = openingMinute(time, { dates, visits, now: new Date() });
    scroller.current?.scrollTo({
      y: minute * MINUTE_HEIGHT,
      animated: false,
    });
  }

  // Each period opens on its own visits, once they are there.
  const loadedDate = query.data && dates[0];
  const onLoaded = useEffectEvent(showUsefulHours);
  useEffect(() => {
    if (loadedDate) {
      onLoaded();
    }
  }, [loadedDate]);

  if (query.error && !query.data) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <>
      {heading}
      <HolidayBanner holidays={holidays} />
      <ScrollView
        ref={scroller}
        onContentSizeChange={showUsefulHours}
        style={styles.scroller}
        contentContainerStyle={styles.row}
      >
        <Ruler width={rulerWidth} />
        <View style={styles.columns}>
          {columns.map(({ date, practitioner }, index) => (
            <SlotColumn
              key={index}
              date={date}
              practitioner={practitioner}
              timeOff={timeOff(date, practitioner ? [practitioner] : team)}
              slotMinutes={slotMinutes}
            />
          ))}
          {/* Under the visits, where it strikes out no name. */}
          <NowLine grid={grid} />
          {query.data ? (
            <VisitLayer visits={query.data} grid={grid} />
          ) : (
            <LoadingBlocks />
          )}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scroller: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  row: { flexDirection: 'row' },
  columns: { flex: 1, flexDirection: 'row' },
});
