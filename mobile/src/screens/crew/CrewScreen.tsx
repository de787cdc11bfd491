import type { Post } from '@rackmates/core/posts/contract';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';
import { Header, IconButton, pageContent, Screen } from '../../components/ui';
import { useCrew } from '../../hooks/query/crew';
import { useFeed, usePostCache } from '../../hooks/query/posts';
import { useServices } from '../../hooks/useServices';
import { palette, space, themedStyles } from '../../theme';
import { CrewTop } from './CrewTop';
import { FeedEnd } from './feed/FeedEnd';
import { PostCard } from './feed/PostCard';

const NEAR_TOP = 300;

const renderPost = ({ item }: { item: Post }) => (
  <View style={styles.post}>
    <PostCard post={item} />
  </View>
);

export function CrewScreen() {
  const navigation = useNavigation();
  const { online } = useServices();
  const crew = useCrew();
  const feed = useFeed();
  const posts = usePostCache();
  const [refreshing, setRefreshing] = useState(false);
  const [isScrolledDown, setIsScrolledDown] = useState(false);
  const list = useRef<FlatList<Post>>(null);
  useScrollToTop(list);

  function refresh() {
    if (!online.current()) return;
    setRefreshing(true);
    void Promise.all([crew.refetch(), posts.restartFeed()]).finally(() => setRefreshing(false));
  }

  function loadMore() {
    if (feed.hasNextPage && !feed.isFetchingNextPage) void feed.fetchNextPage();
  }

  const actions = (
    <>
      <IconButton label="Your crew" icon="people-outline" onPress={() => navigation.navigate('Friends')} />
      <IconButton
        label="Add friends"
        icon="person-add-outline"
        badge={crew.data?.incoming.length}
        onPress={() => navigation.navigate('AddFriends')}
      />
    </>
  );

  return (
    <Screen header={<Header title="Crew" wayOut="none" actions={actions} />}>
      <FlatList
        ref={list}
        tabIndex={0}
        data={feed.data}
        keyExtractor={(post) => post.id}
        renderItem={renderPost}
        initialNumToRender={3}
        windowSize={7}
        contentContainerStyle={pageContent}
        // Scroll anchoring is off near the top, so that a prepended post becomes visible.
        maintainVisibleContentPosition={isScrolledDown ? { minIndexForVisible: 0 } : undefined}
        onScroll={({ nativeEvent }) => setIsScrolledDown(nativeEvent.contentOffset.y > NEAR_TOP)}
        ListHeaderComponent={<CrewTop crew={crew} posts={feed.data} />}
        ListFooterComponent={
          <FeedEnd feed={feed} hasFriends={Boolean(crew.data?.friends.length)} onRetry={refresh} />
        }
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        refreshControl={
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={palette.muted}
            colors={[palette.action]}
          />
        }
      />
    </Screen>
  );
}

const styles = themedStyles(() => ({
  post: { paddingBottom: space.md },
}));
