import { fullName } from '@chicory/domain/names';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/common';
import useServices from '../../hooks/useServices';
import useServiceState from '../../hooks/useServiceState';
import useSession from '../../hooks/useSession';
import { useGetClientQuery } from '../../store/clientsApi';
import { space } from '../../theme';

/** A send can fail after its thread was left, and a first one has no card. */
export default function NotSentNotice({ onOpen }) {
  const { outbox } = useServices();
  const { practice } = useSession();
  const failed = useServiceState(outbox.unsent, ({ byKey }) =>
    Object.values(byKey).find(
      message => message.failure && message.practiceId === practice.id,
    ),
  );
  const { currentData: client } = useGetClientQuery(
    failed?.clientId ?? skipToken,
  );

  if (!failed) {
    return null;
  }
  return (
    <Notice
      tone="red"
      icon="alert-circle-outline"
      message={`Your message to ${client ? fullName(client) : 'a client'} was not sent.`}
      action={{
        label: 'Open conversation',
        onPress: () => onOpen(failed.clientId),
      }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.gutter, marginTop: space.sm },
});
