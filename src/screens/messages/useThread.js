import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import usePagedList from '../../hooks/usePagedList';
import useServices from '../../hooks/useServices';
import useServiceState from '../../hooks/useServiceState';
import api from '../../store/api';
import { useListMessagesInfiniteQuery } from '../../store/messagesApi';

/** A thread's messages, newest first: those the server has, and those it lacks. */
export default function useThread(clientId) {
  const dispatch = useDispatch();
  const { outbox } = useServices();
  const query = usePagedList(
    useListMessagesInfiniteQuery(
      { clientId },
      { refetchOnMountOrArgChange: true },
    ),
  );

  const loadedUpTo = query.items[0]?.position ?? 0;
  const justSent = useServiceState(outbox.delivered, ({ messages }) =>
    messages
      .filter(message => message.threadClientId === clientId)
      .filter(message => message.position > loadedUpTo)
      .reverse(),
  );
  const justSentId = justSent[0]?.id;
  useEffect(() => {
    if (justSentId) {
      dispatch(api.util.invalidateTags(['Message']));
    }
  }, [dispatch, justSentId]);

  const messages = [...justSent, ...query.items];
  const hasArrived = ({ key }) => messages.some(({ id }) => id === key);
  const unsent = useServiceState(outbox.unsent, ({ byKey }) =>
    Object.values(byKey)
      .filter(message => message.clientId === clientId)
      .sort((one, other) => other.order - one.order),
  );

  // When only the reply was lost, the message turns up though its send failed.
  const arrivedKey = unsent.find(one => one.failure && hasArrived(one))?.key;
  useEffect(() => {
    if (arrivedKey) {
      outbox.discard(arrivedKey);
    }
  }, [outbox, arrivedKey]);

  const isOutOfReach = query.error?.kind === 'notFound';
  return {
    query,
    isOutOfReach,
    messages: isOutOfReach ? [] : messages,
    unsent: unsent.filter(one => !hasArrived(one)),
  };
}
