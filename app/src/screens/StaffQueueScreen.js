import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROUTE_IDS } from '@seberang/domain/routes';
import { STATUSES } from '@seberang/domain/status';
import { useBookingList } from '../api/bookingList';
import { BookingList } from '../components/booking/BookingList';
import { ListScreen } from '../components/kit/ListScreen';
import { SearchField } from '../components/kit/SearchField';
import { SelectField } from '../components/kit/SelectField';
import { useText } from '../stores/language';
import { useSearch } from '../hooks/useSearch';
import { layout } from '../styles/layout';

export function StaffQueueScreen() {
  const text = useText();
  const words = text.queue;
  const states = [
    [undefined, words.allStates],
    ...STATUSES.map((status) => [status, text.statuses[status]]),
  ];
  const routes = [[undefined, words.allRoutes], ...ROUTE_IDS.map((id) => [id, text.route(id)])];
  const [status, setStatus] = useState();
  const [route, setRoute] = useState();
  const { box, search } = useSearch();
  const list = useBookingList({ status, route, q: search });

  return (
    <ListScreen title={words.title} resource={list}>
      <BookingList
        resource={list}
        opens="StaffUpdate"
        empty={{ icon: 'magnify', title: words.empty, body: words.emptyBody }}
        header={
          <>
            <SearchField
              {...box}
              label={text.history.search}
              placeholder={text.history.searchExample}
            />
            <View style={layout.wrap}>
              <SelectField
                label={words.state}
                options={states}
                value={status}
                onChange={setStatus}
                style={styles.filter}
              />
              <SelectField
                label={text.labels.route}
                options={routes}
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
