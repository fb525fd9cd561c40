import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/common';
import { space } from '../../../theme';
import { MINUTE_HEIGHT } from './measures';

const BLOCK_COUNT = 12;

export default function LoadingBlocks() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.blocks}
    >
      {Array.from({ length: BLOCK_COUNT }, (_, index) => (
        <Skeleton key={index} height={60 * MINUTE_HEIGHT} />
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
