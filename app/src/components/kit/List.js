import { FlatList, StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { useOffline } from '../../stores/connection';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { Button } from './Button';
import { EmptyState, Placeholder } from './EmptyState';
import { useGutter } from './measures';
import { LastUpdated } from './LastUpdated';
import { usePullToRefresh } from './Refresh';

/**
 * A list `resource` in each of its states: loading, failed, empty, stale and full. `header` scrolls
 * with it, and `empty` is an EmptyState's props. `dense` rows are low, and touch.
 */
export function List({ resource, renderItem, header, empty, dense }) {
  const text = useText();
  const offline = useOffline();
  return (
    <FlatList
      data={resource.data}
      renderItem={renderItem}
      initialNumToRender={dense ? 16 : 5}
      maxToRenderPerBatch={dense ? 6 : 2}
      updateCellsBatchingPeriod={20}
      windowSize={7}
      onEndReached={resource.failure ? undefined : resource.loadMore}
      onEndReachedThreshold={2}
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
      CellRendererComponent={dense ? undefined : Cell}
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

// The space between cards belongs to the cell, so that the list measures it.
const Cell = ({ style, onLayout, onFocusCapture, children }) => (
  <View style={[style, styles.cell]} {...{ onLayout, onFocusCapture }}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  content: { paddingTop: space.xs, paddingBottom: space.gutter },
  header: { paddingBottom: space.m },
  headerContent: { gap: space.m },
  cell: { paddingBottom: space.m },
});
