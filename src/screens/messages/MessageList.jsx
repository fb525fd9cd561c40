import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Column,
  EmptyState,
  ErrorState,
  RecyclingList,
  Skeleton,
} from '../../components/common';
import { colors, radii, space } from '../../theme';
import SentMessage from './SentMessage';
import UnsentMessage from './UnsentMessage';

// The list is upside down, so its top is the newest message.
const FOLLOW_NEW_MESSAGES = { autoscrollToTopThreshold: 120 };

function SkeletonBubbles() {
  return (
    <Column accessible aria-busy aria-label="Loading">
      <Skeleton width="70%" height={64} radius={radii.bubble} />
      <Skeleton
        width="55%"
        height={44}
        radius={radii.bubble}
        style={styles.ours}
      />
      <Skeleton width="45%" height={44} radius={radii.bubble} />
    </Column>
  );
}

/** What stands above the oldest message that is loaded. */
function Earlier({ query }) {
  if (query.error?.kind === 'notFound') {
    return <ErrorState error={query.error} />;
  }
  if (query.error && (!query.data || query.hasNextPage)) {
    const retry = query.data ? query.fetchNextPage : query.refetch;
    return <ErrorState error={query.error} onRetry={retry} />;
  }
  return !query.data || query.hasNextPage ? <SkeletonBubbles /> : null;
}

export default function MessageList({ query, messages, unsent, isOutOfReach }) {
  const list = useRef(null);
  const rows = [...unsent, ...messages];

  const newestUnsentKey = unsent[0]?.key;
  useEffect(() => {
    if (newestUnsentKey) {
      list.current.scrollToOffset({ offset: 0 });
    }
  }, [newestUnsentKey]);

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.blank}>
        {query.data && !query.error ? (
          <EmptyState
            icon="message-lock-outline"
            title="Start the conversation"
            message="Your client reads it in their app. Their email says only that a message is waiting."
          />
        ) : (
          <Earlier query={query} />
        )}
      </ScrollView>
    );
  }

  return (
    <RecyclingList
      ref={list}
      inverted
      data={rows}
      keyExtractor={row => row.id ?? row.key}
      renderItem={({ item, index }) =>
        index < unsent.length ? (
          <UnsentMessage message={item} canEdit={!isOutOfReach} />
        ) : (
          <SentMessage message={item} earlier={rows[index + 1]} />
        )
      }
      ListFooterComponent={<Earlier query={query} />}
      onEndReached={query.loadMore}
      maintainVisibleContentPosition={FOLLOW_NEW_MESSAGES}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.messages}
      accessibilityLabel="Conversation"
    />
  );
}

const styles = StyleSheet.create({
  messages: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  blank: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: space.gutter,
    backgroundColor: colors.page,
  },
  ours: { alignSelf: 'flex-end' },
});
