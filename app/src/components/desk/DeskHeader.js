import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { space, TOUCH_TARGET } from '../../styles/theme';
import { useGutter, useWide } from '../kit/measures';
import { RefreshButton } from '../kit/Refresh';
import { Text } from '../kit/Text';
import { PortSelect } from './PortChoice';

/** A low header with the desk's port. `search` stands beside the title where there is room. */
export function DeskHeader({ title, resource, search }) {
  const inLine = useWide() && search;
  const paddingTop = useSafeAreaInsets().top + space.s;
  return (
    <View style={[useGutter(), styles.header, { paddingTop }]}>
      <View style={styles.line}>
        <Text variant="total" heading={1} style={!inLine && layout.fill}>
          {title}
        </Text>
        {inLine && <View style={styles.search}>{search}</View>}
        <PortSelect />
        <RefreshButton resource={resource} />
      </View>
      {!inLine && search}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.s, paddingBottom: space.s },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s, minHeight: TOUCH_TARGET },
  search: { flex: 1, paddingHorizontal: space.l },
});
