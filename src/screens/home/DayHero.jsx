import { StyleSheet, View } from 'react-native';
import {
  Column,
  HeroCard,
  Row,
  Text,
  useLargeText,
} from '../../components/common';
import useNow from '../../hooks/useNow';
import usePracticeTime from '../../hooks/usePracticeTime';
import useSession from '../../hooks/useSession';
import { colors, radii, space } from '../../theme';
import AttentionCounts from './AttentionCounts';

function greetingAt(time) {
  if (time < '12:00') {
    return 'Good morning';
  }
  return time < '17:00' ? 'Good afternoon' : 'Good evening';
}

function Greeting() {
  const { user } = useSession();
  const time = usePracticeTime();
  const now = useNow();

  // A large greeting would push the day's work off the screen.
  if (useLargeText()) {
    return (
      <Text variant="header" color={colors.onBrand}>
        {time.format(now, 'ddd, MMM D')}
      </Text>
    );
  }
  return (
    <Row>
      <Column gap="none" grow>
        <Text color={colors.onBrand}>{greetingAt(time.timeOf(now))}</Text>
        <Text variant="title" color={colors.onBrand} numberOfLines={2}>
          {user.name}
        </Text>
      </Column>
      <View
        accessible
        aria-label={time.format(now, 'dddd, MMMM D')}
        style={styles.dateTile}
      >
        <Text variant="overline" color={colors.onBrand}>
          {time.format(now, 'ddd')}
        </Text>
        <Text variant="title" color={colors.onBrand}>
          {time.format(now, 'D')}
        </Text>
        <Text variant="overline" color={colors.onBrand}>
          {time.format(now, 'MMM')}
        </Text>
      </View>
    </Row>
  );
}

export default function DayHero({ home }) {
  return (
    <HeroCard>
      <Greeting />
      <AttentionCounts home={home} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  dateTile: {
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.onBrandShade,
  },
});
