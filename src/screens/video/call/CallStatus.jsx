import { StyleSheet } from 'react-native';
import { Avatar, Button, Column, Text } from '../../../components/common';
import { colors, space } from '../../../theme';
import useCall from '../useCall';
import useSendLink from '../useSendLink';

function statusOf(call) {
  if (!call.online) {
    return {
      title: call.startedAt === null ? 'Opening the room…' : 'Reconnecting…',
      message:
        'The room stays open. If this takes long, check your connection.',
    };
  }
  if (call.connected) {
    return {
      title: 'Their camera is off',
      message: 'The call is still connected.',
    };
  }
  if (call.paired) {
    return {
      title: 'Connecting…',
      message: 'If this takes long, try another network or phone your client.',
    };
  }
  if (call.waiting.length > 0) {
    return {
      title: 'Your client is here',
      message: 'They cannot see or hear you until you admit them.',
    };
  }
  if (call.startedAt !== null) {
    return {
      title: 'Your client has left',
      message: 'They can come back with the same link until you end the visit.',
      offersLink: true,
    };
  }
  return {
    title: 'Nobody is waiting yet',
    message: 'Your client appears here when they open their link.',
    offersLink: true,
  };
}

/** Fills the stage while there is no picture of the client, and says why. */
export default function CallStatus({ room }) {
  const { call } = useCall();
  const sendLink = useSendLink(room.id);
  const { title, message, offersLink } = statusOf(call);

  return (
    <Column style={styles.status}>
      {call.waiting.length === 0 && (
        <Avatar name={room.clientName} id={room.clientId} size={72} />
      )}
      <Column gap="xs" aria-live="polite">
        <Text center variant="dialog" color={colors.onBrand}>
          {title}
        </Text>
        <Text center color={colors.hairline}>
          {message}
        </Text>
      </Column>
      {offersLink && (
        <Button
          label="Send link by message"
          icon="link-variant"
          variant="outlined"
          needsNetwork
          onPress={sendLink}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
  },
});
