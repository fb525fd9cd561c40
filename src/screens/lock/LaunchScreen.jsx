import { StyleSheet, View } from 'react-native';
import { ChicoryMark } from '../../components/common';
import { colors } from '../../theme';

/** Looks like the system's launch screen, so that one runs into the other. */
export default function LaunchScreen() {
  return (
    <View style={styles.page}>
      <ChicoryMark size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
});
