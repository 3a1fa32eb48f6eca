import { FlatList, InteractionManager, Platform, StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { useOffline } from '../../stores/connection';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { Button } from './Button';
import { EmptyState, Placeholder } from './EmptyState';
import { useGutter, useWide } from './measures';
import { LastUpdated } from './LastUpdated';
import { usePullToRefresh } from './Refresh';

// Without a deadline, react-native-web adds rows in idle callbacks, which Chromium can hold back
// after a scroll until the next frame. The list then stops short.
if (Platform.OS === 'web') InteractionManager.setDeadline(8);

/**
 * A list `resource` in each of its states: loading, failed, empty, stale and full. `header` scrolls
 * with it, and `empty` is an EmptyState's props. `dense` rows are low, and touch.
 * The list calls `renderItem` often, so a row's component should be wrapped in `memo`.
 */
export function List({ resource, renderItem, header, empty, dense }) {
  const text = useText();
  const offline = useOffline();
  const denseRowsInView = useWide() ? 16 : 10;
  // The space below a card is inside its row, so that the list measures it.
  const spaced = (row) => <View style={styles.spaced}>{renderItem(row)}</View>;
  return (
    <FlatList
      data={resource.data}
      renderItem={dense ? renderItem : spaced}
      strictMode
      initialNumToRender={dense ? denseRowsInView : 5}
      maxToRenderPerBatch={dense ? 4 : 1}
      updateCellsBatchingPeriod={20}
      windowSize={5}
      onEndReached={resource.failure ? undefined : resource.loadMore}
      onEndReachedThreshold={2}
      // An empty list may have no control by which the keyboard could scroll it.
      tabIndex={resource.data?.length === 0 ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(resource)}
      contentContainerStyle={[styles.content, useGutter()]}
      ListHeaderComponentStyle={(header || resource.staleSince || !dense) && styles.header}
      ListHeaderComponent={
        <View style={styles.headerContent}>
          {header}
          <LastUpdated resource={resource} />
        </View>
      }
      ListEmptyComponent={
        resource.data ? <EmptyState {...empty} /> : <Placeholder resource={resource} />
      }
      ListFooterComponent={
        resource.hasMore ? (
          <Button
            look="secondary"
            label={text.loadMore}
            disabled={offline}
            busy={resource.loadingMore}
            onPress={resource.loadMore}
          />
        ) : null
      }
      style={layout.fill}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: space.xs,
    paddingBottom: space.gutter,
    // A browser measures every child of a flex column again when one is added.
    ...(Platform.OS === 'web' && { display: 'block' }),
  },
  header: { paddingBottom: space.m },
  headerContent: { gap: space.m },
  spaced: { paddingBottom: space.m },
});
