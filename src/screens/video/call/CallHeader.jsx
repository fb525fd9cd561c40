import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../../../components/common';
import { colors, radii, space } from '../../../theme';
import CallButton from '../CallButton';
import CallTimer from '../CallTimer';
import useCall from '../useCall';

export default function CallHeader({ room, onShowContact }) {
  const navigation = useNavigation();
  const { call } = useCall();

  return (
    <Row gap="sm">
      <CallButton
        label="Minimize the call"
        icon="chevron-down"
        onPress={() => navigation.goBack()}
      />
      <Column gap="none" grow style={styles.plate}>
        <Text
          role="heading"
          variant="cardTitle"
          color={colors.onBrand}
          numberOfLines={1}
        >
          {room.clientName}
        </Text>
        <Row gap="sm">
          {call.startedAt !== null && <CallTimer startedAt={call.startedAt} />}
          {!call.remoteMicrophoneOn && (
            <Text variant="supporting" color={colors.onBrand}>
              Muted
            </Text>
          )}
        </Row>
      </Column>
      <CallButton
        label="Phone and emergency contact"
        icon="card-account-phone-outline"
        onPress={onShowContact}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    backgroundColor: colors.callPlate,
  },
});
