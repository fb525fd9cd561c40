import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  ConfirmSheet,
  Notice,
  Screen,
  toast,
} from '../../../components/common';
import useOnline from '../../../hooks/useOnline';
import usePracticeTime from '../../../hooks/usePracticeTime';
import ClientHeading from '../ClientHeading';
import { KIND_WORDING } from '../wording';

/**
 * What every stage shows: whose recording it is, and a way to discard it.
 * `subject` is a recording on the phone or a job on the server.
 */
export default function JobFrame({ subject, onDiscard, footer, children }) {
  const navigation = useNavigation();
  const time = usePracticeTime();
  const online = useOnline();
  const [isAsking, setAsking] = useState(false);

  async function discard() {
    navigation.goBack();
    await onDiscard();
    toast.success('Recording discarded');
  }

  return (
    <Screen
      title={KIND_WORDING[subject.kind].title}
      action={{ label: 'Discard', onPress: () => setAsking(true) }}
      footer={footer}
    >
      <ClientHeading
        clientId={subject.clientId}
        clientName={subject.clientName}
        detail={`Consented ${time.format(subject.consentAt, 'MMM D [at] HH:mm')}`}
      />
      {children}
      <ConfirmSheet
        visible={isAsking}
        title="Discard this recording?"
        message="The audio is deleted for good, from this phone and from the server. Do this if the client withdraws their consent."
        confirmLabel="Discard recording"
        cancelLabel="Keep it"
        danger
        onConfirm={discard}
        onClose={() => setAsking(false)}
      >
        {!online && subject.status !== 'open' && (
          <Notice
            tone="amber"
            message="What has reached the server is deleted once you are back online."
          />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
