import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable, useLargeText } from '../../components/common';
import useCan from '../../hooks/useCan';
import { colors, radii, space } from '../../theme';
import { useDraftNotes } from '../notes/useDrafts';

function Count({ label, count = '–', onPress }) {
  const isLargeText = useLargeText();
  return (
    <Touchable
      label={`${label}, ${count}`}
      onPress={onPress}
      style={[styles.count, isLargeText && styles.ownLine]}
    >
      <Text variant="dialog" color={colors.onBrand} center>
        {count}
      </Text>
      <Text variant="caption" color={colors.onBrand} center>
        {label}
      </Text>
    </Touchable>
  );
}

export default function AttentionCounts({ home }) {
  const { navigate } = useNavigation();
  const canChart = useCan('chart');
  const canHoldVideo = useCan('holdVideo');
  // The server does not know of text that is only on this phone.
  const draftCount = useDraftNotes(() => true).length;

  return (
    <View style={styles.strip}>
      {canChart ? (
        <Count
          label="Unsigned notes"
          count={home && Math.max(home.unsignedNotes, draftCount)}
          onPress={() => navigate('UnsignedNotes')}
        />
      ) : (
        <Count
          label="Unread messages"
          count={home?.unreadMessages}
          onPress={() => navigate('Messages')}
        />
      )}
      <Count
        label="Unpaid 30+ days"
        count={home?.overdueInvoices}
        onPress={() => navigate('Invoices', { filter: 'overdue' })}
      />
      {canHoldVideo && (
        <Count
          label="Clients waiting"
          count={home?.waitingClients}
          onPress={() => navigate('VideoRooms')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -space.sm,
    marginTop: 0,
    borderRadius: radii.card,
    backgroundColor: colors.onBrandShade,
  },
  count: {
    flexGrow: 1,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  ownLine: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 0,
  },
});
