import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/common';
import { colors } from '../../theme';
import formatDuration from '../../utils/formatDuration';

const SECOND_MS = 1000;

export default function CallTimer({ startedAt }) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Text
      role="timer"
      variant="label"
      color={colors.onBrand}
      style={styles.digits}
    >
      {formatDuration((now - startedAt) / SECOND_MS)}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
