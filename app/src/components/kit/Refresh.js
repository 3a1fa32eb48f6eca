import { useState } from 'react';
import { ActivityIndicator, Platform, RefreshControl, StyleSheet } from 'react-native';
import { useText } from '../../stores/language';
import { colours, TOUCH_TARGET } from '../../styles/theme';
import { IconButton } from './Button';

/** Only a refresh that was asked for shows a spinner; the steady ones pass unseen. */
function useAskedRefresh(resource) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    resource.refresh().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

/** The `refreshControl` for a list or a scroll view. */
export function usePullToRefresh(resource) {
  const refresh = useAskedRefresh(resource);
  if (!resource || Platform.OS === 'web') return undefined;
  return <RefreshControl {...refresh} tintColor={colours.brand} colors={[colours.brand]} />;
}

/** Browsers have no pull to refresh, so they get a button for the `resource`. */
export function RefreshButton({ resource, colour, ground }) {
  const text = useText();
  const { refreshing, onRefresh } = useAskedRefresh(resource);
  if (Platform.OS !== 'web') return null;
  if (refreshing) {
    return (
      <ActivityIndicator
        aria-label={text.loading}
        color={colour ?? colours.brand}
        style={styles.spinner}
      />
    );
  }
  return (
    <IconButton icon="refresh" label={text.refresh} onPress={onRefresh} {...{ colour, ground }} />
  );
}

const styles = StyleSheet.create({ spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET } });
