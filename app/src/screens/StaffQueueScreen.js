import { ROUTE_IDS } from '@seberang/domain/routes';
import { STATUSES } from '@seberang/domain/status';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBookingList, useFindBookings } from '../api/bookingList';
import { useBooking } from '../api/bookings';
import { DeskHeader } from '../components/desk/DeskHeader';
import { QueueControls } from '../components/desk/QueueControls';
import { QueueRow, TableHead, TableRow } from '../components/desk/QueueRow';
import { EmptyPanel, PanelFrame } from '../components/desk/UpdateFrames';
import { List } from '../components/kit/List';
import { useWide } from '../components/kit/measures';
import { Screen } from '../components/kit/Screen';
import { SearchField } from '../components/kit/SearchField';
import { useDeskSearch } from '../hooks/useDeskSearch';
import { nextTurn, usePort } from '../stores/desk';
import { useText } from '../stores/language';
import { layout } from '../styles/layout';
import { space } from '../styles/theme';
import { StaffUpdate } from './StaffUpdateScreen';

const ROOMY_WIDTH = 1240;

/** An address can hold anything, and a list means nothing without a port. */
function filterIn(params = {}, lists) {
  const known = (value, values) => (values.includes(value) ? value : undefined);
  const list = known(params.list, lists);
  const status = list ? undefined : known(params.status, STATUSES);
  return { list, status, route: known(params.route, ROUTE_IDS) };
}

/** The open booking is read again when its row changes or goes, so one poll serves them both. */
function OpenBooking({ id, rows, onClose }) {
  const resource = useBooking(id, { live: false });
  const revision = rows?.find((row) => row.id === id)?.revision;
  const seen = useRef(revision);
  const refresh = useEffectEvent(resource.refresh);
  useEffect(() => {
    if (revision !== seen.current) refresh();
    seen.current = revision;
  }, [revision]);
  return <StaffUpdate resource={resource} Frame={PanelFrame} onClose={onClose} />;
}

/** The port's counts come with each page, and stay up while the next list loads. */
function useCounts(port, page) {
  const [held, setHeld] = useState({});
  if (page?.counts && page.counts !== held.counts) setHeld({ port, counts: page.counts });
  return held.port === port ? held.counts : undefined;
}

export function StaffQueueScreen({ navigation, route: { params } }) {
  const words = useText().queue;
  const wide = useWide();
  const roomy = useWindowDimensions().width >= ROOMY_WIDTH;
  const port = usePort();
  const filter = filterIn(params, port ? Object.keys(words.lists) : []);
  const openId = params?.open;

  const open = useCallback(
    ({ id }) =>
      wide ? navigation.setParams({ open: id }) : navigation.navigate('StaffUpdate', { id }),
    [navigation, wide],
  );
  function close() {
    navigation.setParams({ open: undefined });
    nextTurn();
  }

  const find = useFindBookings();
  const { search, box } = useDeskSearch((typed) => find({ search: typed, counts: port }), open);
  const asked = search ? { search } : { ...filter, port: filter.list && port };
  const list = useBookingList({ ...asked, counts: port });
  const counts = useCounts(port, list.page);

  const renderItem = useCallback(
    ({ item }) =>
      wide ? (
        <TableRow booking={item} roomy={roomy} open={item.id === openId} onOpen={open} />
      ) : (
        <QueueRow booking={item} onOpen={open} />
      ),
    [wide, roomy, openId, open],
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
