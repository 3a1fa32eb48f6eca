import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DeskHeader } from '../../components/desk/DeskHeader';
import { QueueControls } from './QueueControls';
import { QueueRow, TableHead, TableRow } from '../../components/desk/QueueRow';
import { EmptyPanel, PanelFrame } from './UpdateFrames';
import { List } from '../../components/kit/List';
import { useWide } from '../../components/kit/measures';
import { Screen } from '../../components/kit/Screen';
import { SearchField } from '../../components/kit/SearchField';
import { useListedBooking, useQueue } from './useQueue';
import { finishBooking } from '../../stores/desk';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { StaffUpdate } from './StaffUpdateScreen';

const ROOMY_WIDTH = 1240;

const OpenBooking = ({ id, rows, onClose }) => (
  <StaffUpdate resource={useListedBooking(id, rows)} Frame={PanelFrame} onClose={onClose} />
);

export function StaffQueueScreen({ navigation, route: { params } }) {
  const words = useText().queue;
  const wide = useWide();
  const roomy = useWindowDimensions().width >= ROOMY_WIDTH;
  const openId = params?.open;

  const open = ({ id }) =>
    wide ? navigation.setParams({ open: id }) : navigation.navigate('StaffUpdate', { id });
  function close() {
    navigation.setParams({ open: undefined });
    finishBooking();
  }

  const { filter, search, box, list, counts } = useQueue(params, open);

  const renderItem = ({ item }) =>
    wide ? (
      <TableRow booking={item} roomy={roomy} open={item.id === openId} onOpen={open} />
    ) : (
      <QueueRow booking={item} onOpen={open} />
    );
  const controls = (
    <QueueControls
      filter={filter}
      counts={counts}
      searching={Boolean(search)}
      onChange={navigation.setParams}
    />
  );
  const searchBox = (
    <SearchField
      {...box}
      autoFocus={wide && !openId}
      label={words.search}
      placeholder={words.searchExample}
    />
  );
  const empty = {
    icon: 'magnify',
    title: words.empty,
    body: search ? words.noMatchBody : words.emptyBody,
  };
  const rows = { dense: true, resource: list, renderItem, empty };

  return (
    <Screen
      inTabs
      wide={wide}
      header={<DeskHeader title={words.title} resource={list} search={searchBox} />}
    >
      {wide ? (
        <>
          <View style={styles.controls}>{controls}</View>
          <View style={styles.desk}>
            <View style={layout.fill}>
              <TableHead roomy={roomy} />
              <List {...rows} />
            </View>
            {openId ? (
              <OpenBooking key={openId} id={openId} rows={list.data} onClose={close} />
            ) : (
              <EmptyPanel />
            )}
          </View>
        </>
      ) : (
        <List {...rows} header={controls} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row' },
  controls: { paddingHorizontal: space.gutter, paddingBottom: space.s },
});
