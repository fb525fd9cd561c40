import { MAX_RECORDING_SEC } from '@chicory/domain/scribe';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Pill, StatusPill, Text } from '../../../components/common';
import { colors, radii, shadows, space } from '../../../theme';
import formatDuration from '../../../utils/formatDuration';
import RecordedTime from '../RecordedTime';
import LevelRing from './LevelRing';

const FACE_SIZE = 164;
const RING_WIDTH = 18;
const MOST_GROWTH = 1.7;

export default function TimerDial({ recording }) {
  const { fontScale } = useWindowDimensions();
  const size = FACE_SIZE * Math.min(Math.max(fontScale, 1), MOST_GROWTH);
  const isLive = Boolean(recording.openFile);

  return (
    <View style={styles.dial}>
      <LevelRing size={size + 4 * RING_WIDTH} swell={0.16} isLive={isLive} />
      <LevelRing size={size + 2 * RING_WIDTH} swell={0.1} isLive={isLive} />
      <View style={[styles.face, { minWidth: size, minHeight: size }]}>
        {isLive ? <StatusPill status="recording" /> : <Pill label="Mic off" />}
        <RecordedTime recording={recording} variant="display" />
        <Text variant="supporting">
          of {formatDuration(MAX_RECORDING_SEC[recording.kind])}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2 * RING_WIDTH + space.xs,
  },
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
