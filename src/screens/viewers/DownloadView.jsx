import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ErrorState, Text } from '../../components/common';
import { colors, space } from '../../theme';

export default function DownloadView({ download, children }) {
  if (download.path) {
    return children(download.path);
  }
  return (
    <View style={styles.middle}>
      {download.error ? (
        <ErrorState error={download.error} onRetry={download.retry} />
      ) : (
        <>
          <ActivityIndicator color={colors.brand} size="large" aria-hidden />
          <Text variant="supporting" center>
            Opening…
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center', gap: space.md },
});
