import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROUTE_IDS } from '@seberang/domain/routes';
import { STATUSES } from '@seberang/domain/status';
import { useBookingList } from '../api/bookings';
import { BookingList } from '../components/booking/BookingList';
import { ListScreen } from '../components/kit/ListScreen';
import { SearchField } from '../components/kit/SearchField';
import { SelectField } from '../components/kit/SelectField';
import { text } from '../config/text';
import { useSearch } from '../hooks/useSearch';
import { layout } from '../styles/layout';

const words = text.queue;
const STATES = [
  [undefined, words.allStates],
  ...STATUSES.map((status) => [status, text.statuses[status]]),
];
const ROUTES = [[undefined, words.allRoutes], ...ROUTE_IDS.map((id) => [id, text.route(id)])];

export function StaffQueueScreen() {
  const [status, setStatus] = useState();
  const [route, setRoute] = useState();
  const { box, search } = useSearch();
  const list = useBookingList({ status, route, search });

  return (
    <ListScreen title={words.title} resource={list}>
      <BookingList
        resource={list}
        opens="StaffUpdate"
        empty={{ icon: 'magnify', title: words.empty, body: words.emptyBody }}
        header={
          <>
            <SearchField {...box} />
            <View style={layout.wrap}>
              <SelectField
                label={words.state}
                options={STATES}
                value={status}
                onChange={setStatus}
                style={styles.filter}
              />
              <SelectField
                label={text.labels.route}
                options={ROUTES}
                value={route}
                onChange={setRoute}
                style={styles.filter}
              />
            </View>
          </>
        }
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({ filter: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' } });
