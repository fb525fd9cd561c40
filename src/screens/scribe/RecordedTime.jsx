import { StyleSheet } from 'react-native';
import { Text } from '../../components/common';
import formatDuration from '../../utils/formatDuration';
import { useRecordedSeconds } from './useRecordings';

export default function RecordedTime({ recording, ...textProps }) {
  const seconds = useRecordedSeconds(recording);
  return (
    <Text role="timer" style={styles.digits} {...textProps}>
      {formatDuration(seconds)}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
