import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/common';
import { space } from '../../../theme';

const BLOCK_COUNT = 12;

export default function LoadingBlocks({ scale }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading visits"
      style={styles.blocks}
    >
      {Array.from({ length: BLOCK_COUNT }, (_, index) => (
        <Skeleton key={index} height={60 * scale.minuteHeight} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-around',
    paddingHorizontal: space.xs,
  },
});
