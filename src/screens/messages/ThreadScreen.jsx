import { fullName } from '@chicory/domain/names';
import { Screen } from '../../components/common';
import { useGetClientQuery } from '../../store/clientsApi';
import { colors } from '../../theme';
import Composer from './Composer';
import MessageList from './MessageList';
import useMarkRead from './useMarkRead';
import useThread from './useThread';

function Thread({ clientId, navigation }) {
  const { data: client } = useGetClientQuery(clientId);
  const thread = useThread(clientId);
  useMarkRead(clientId, thread.messages);

  const openClient = {
    label: 'Open client',
    icon: 'account-outline',
    onPress: () => navigation.navigate('Client', { clientId }, { pop: true }),
  };

  return (
    <Screen
      title={client ? fullName(client) : 'Messages'}
      subtitle="Secure messages"
      action={client && openClient}
      background={colors.threadPage}
      scroll={false}
      footer={!thread.isOutOfReach && <Composer clientId={clientId} />}
      bareFooter
    >
      <MessageList {...thread} />
    </Screen>
  );
}

// Navigating can swap the client in place. The key starts the thread afresh,
// so one client's messages never show under another's name.
export default function ThreadScreen({ route, navigation }) {
  const { clientId } = route.params;
  return <Thread key={clientId} clientId={clientId} navigation={navigation} />;
}
