import { StyleSheet } from 'react-native';
import useLastSync from '../../hooks/useLastSync';
import usePracticeTime from '../../hooks/usePracticeTime';
import useToday from '../../hooks/useToday';
import { space, tones } from '../../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

function LastSync({ at }) {
  const time = usePracticeTime();
  const today = useToday();
  const pattern = time.dateOf(at) === today ? 'HH:mm' : 'MMM D, HH:mm';
  return (
    <Text variant="supporting" color={tones.amber.text}>
      Last synced {time.format(at, pattern)}
    </Text>
  );
}

export default function OfflineBanner() {
  const lastSync = useLastSync();
  return (
    <Row
      accessible
      role="alert"
      aria-live="polite"
      wrap
      gap="sm"
      style={styles.banner}
    >
      <Icon name="cloud-off-outline" size={16} color={tones.amber.text} />
      <Text variant="label" color={tones.amber.text}>
        Offline
      </Text>
      {lastSync && <LastSync at={lastSync} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    rowGap: 0,
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: tones.amber.fill,
  },
});
