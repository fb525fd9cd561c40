import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  ConfirmSheet,
  Notice,
  Screen,
  toast,
} from '../../../components/common';
import useMomentOf from '../../../hooks/useMomentOf';
import useOnline from '../../../hooks/useOnline';
import ClientHeading from '../../clients/ClientHeading';
import { KIND_WORDING } from '../wording';

/**
 * What every stage shows: whose recording it is, and a way to discard it.
 * `subject` is a recording on the phone or a job on the server.
 */
export default function JobFrame({ subject, onDiscard, footer, children }) {
  const navigation = useNavigation();
  const momentOf = useMomentOf();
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
        record={subject}
        detail={`Consented ${momentOf(subject.consentAt)}`}
      />
      {children}
      <ConfirmSheet
        visible={isAsking}
        title="Discard this recording?"
        message="Every copy of the audio is deleted for good. Do this if the client withdraws their consent."
        confirmLabel="Discard recording"
        cancelLabel="Keep recording"
        danger
        onConfirm={discard}
        onClose={() => setAsking(false)}
      >
        {!online && subject.status !== 'open' && (
          <Notice
            tone="amber"
            message="What was already sent is deleted once you are back online."
          />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
