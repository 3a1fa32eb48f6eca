import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLoadAhead } from '../../api/bookings';
import { DeskHeader } from '../../components/desk/DeskHeader';
import { QueueControls } from './QueueControls';
import { QueueRow, TableHead, TableRow } from '../../components/desk/QueueRow';
import { EmptyPanel } from './UpdateFrames';
import { List } from '../../components/kit/List';
import { useWide } from '../../components/kit/measures';
import { Screen } from '../../components/kit/Screen';
import { useQueue } from './useQueue';
import { finishBooking, noteOpening, useScanCount } from '../../stores/desk';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { DeskSearch } from './DeskSearch';
import { useWarmUp } from './useWarmUp';
import { UpdatePanel } from './UpdatePanel';

const ROOMY_WIDTH = 1440;

export function StaffQueueScreen({ navigation, route: { params } }) {
  const words = useText().queue;
  const wide = useWide();
  const roomy = useWindowDimensions().width >= ROOMY_WIDTH;
  const opened = params?.open;
  const scans = useScanCount();

  /** Opens the booking with this id or booking ID. With neither, none is open. */
  function show(reference) {
    noteOpening();
    if (wide) navigation.setParams({ open: reference });
    else if (reference) navigation.navigate('StaffUpdate', { id: reference });
  }
  const loadAhead = useLoadAhead();
  const open = ({ id }) => show(id);
  function close() {
    show(undefined);
    finishBooking();
  }

  const box = useRef(null);
  const [search, setSearch] = useState('');
  const { filter, list, counts, loadList } = useQueue(params, search);
  useWarmUp(list.data?.[0]);
  function narrow(edit) {
    box.current.clear();
    navigation.setParams(edit);
  }

  const renderItem = ({ item }) =>
    wide ? (
      <TableRow
        booking={item}
        roomy={roomy}
        open={[item.id, item.booking_code].includes(opened)}
        onDown={loadAhead}
        onOpen={open}
      />
    ) : (
      <QueueRow booking={item} onDown={loadAhead} onOpen={open} />
    );
  const controls = (
    // A scan closes any filter's sheet, which would cover the booking that it opens.
    <QueueControls
      key={scans}
      filter={filter}
      counts={counts}
      searching={Boolean(search)}
      onDown={loadList}
      onChange={narrow}
    />
  );
  const searchBox = (
    <DeskSearch ref={box} autoFocus={wide && !opened} onSearch={setSearch} show={show} />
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
            {opened ? (
              <UpdatePanel reference={opened} rows={list.data} onClose={close} />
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
