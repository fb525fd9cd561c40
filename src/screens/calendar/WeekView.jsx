import { StyleSheet } from 'react-native';
import { RULER_WIDTH, WEEK_SCALE } from './grid/measures';
import TimeGrid from './grid/TimeGrid';
import WeekStrip from './WeekStrip';

export default function WeekView({ dates, query, practitioners, onOpenDay }) {
  const practitioner =
    practitioners.length === 1 ? practitioners[0] : undefined;
  return (
    <TimeGrid
      heading={
        <WeekStrip dates={dates} onPick={onOpenDay} style={styles.strip} />
      }
      columns={dates.map(date => ({ date, practitioner }))}
      team={practitioners}
      scale={WEEK_SCALE}
      query={query}
    />
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: RULER_WIDTH },
});
