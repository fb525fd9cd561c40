import { StyleSheet, View } from 'react-native';
import { HeroCard, Row, StatusPill, Text } from '../../components/common';
import { colors, radii, space } from '../../theme';
import useMoney from './useMoney';

/** `facts` are the `[label, value]` pairs in the strip under the amount. */
export default function BalanceCard({ balance, status, facts }) {
  const amount = useMoney()(balance);

  return (
    <HeroCard>
      <Row spread wrap style={styles.top}>
        <View accessible aria-label={`Balance, ${amount}`}>
          <Text variant="overline" color={colors.onBrand}>
            Balance
          </Text>
          <Text variant="display" color={colors.onBrand}>
            {amount}
          </Text>
        </View>
        {status && <StatusPill status={status} />}
      </Row>
      <Row wrap gap="sm" style={styles.strip}>
        {facts.map(([label, value]) => (
          <View
            key={label}
            accessible
            aria-label={`${label}, ${value}`}
            style={styles.fact}
          >
            <Text variant="caption" color={colors.onBrand} center>
              {label}
            </Text>
            <Text variant="strong" color={colors.onBrand} center>
              {value}
            </Text>
          </View>
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  strip: {
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.onBrandShade,
  },
  fact: { flexGrow: 1 },
});
