import type { Rivalry } from '@rackmates/core/rivalries/contract';
import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { Button, EmptyState, pageContent, QueryState, Scroll } from '../../../components/ui';
import { space, themedStyles } from '../../../theme';
import { ChatLine } from './ChatLine';
import type { Line } from './chatLines';
import { useChatLines } from './useChatLines';

const WHEN_SILENT = {
  pending: { title: 'Set the tone', message: 'Your rivals will read this when they join.' },
  active: { title: 'It’s on', message: 'Every finished workout lands here. Say something first?' },
  ended: { title: 'A quiet one', message: 'There is still time for a last word.' },
  cancelled: { title: 'Nothing was said', message: 'Try again when your crew is around.' },
};

export function Chat({ rivalry }: { rivalry: Rivalry }) {
  const { query, lines, today } = useChatLines(rivalry);
  const list = useRef<FlatList<Line>>(null);
  const justWrittenId = lines[0]?.isWaiting ? lines[0].id : undefined;
  useEffect(() => {
    if (justWrittenId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWrittenId]);
  const loadOlder = () => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };

  if (lines.length === 0) {
    return (
      <Scroll contentContainerStyle={styles.blank}>
        {query.data ? (
          <EmptyState icon="chatbubbles" color="streak" {...WHEN_SILENT[rivalry.state]} />
        ) : (
          <QueryState query={query} height={72} />
        )}
      </Scroll>
    );
  }
  return (
    <FlatList
      ref={list}
      inverted
      tabIndex={0}
      data={lines}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageContent, styles.lines]}
      renderItem={({ item }) => <ChatLine line={item} rivalry={rivalry} today={today} />}
      onEndReached={loadOlder}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            small
            look="link"
            label="Earlier messages"
            busy={query.isFetchingNextPage}
            onPress={loadOlder}
          />
        ) : null
      }
    />
  );
}

const styles = themedStyles(() => ({
  blank: { paddingTop: space.md },
  // The list is upside down, so its end is the top of the screen.
  lines: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: space.xs, paddingBottom: space.xs },
}));
