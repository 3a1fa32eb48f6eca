import { useBookingList } from '../../api/bookingList';
import { BookingList } from './BookingList';
import { ListScreen } from '../../components/kit/ListScreen';
import { SearchField } from '../../components/kit/SearchField';
import { Segmented } from '../../components/kit/Segmented';
import { useText } from '../../stores/language';
import { useSearch } from './useSearch';

const TAB_ICONS = { active: 'ferry', past: 'history' };

export function HistoryScreen({ navigation, route }) {
  const text = useText();
  const status = route.params?.status === 'past' ? 'past' : 'active';
  const { box, search } = useSearch();
  const list = useBookingList({ status, q: search });
  const words = text.history;
  const empty = search
    ? { icon: 'magnify', title: words.noMatch, body: words.noMatchBody }
    : { icon: TAB_ICONS[status], title: words.empty, body: words.emptyBody[status] };

  return (
    <ListScreen title={words.title} resource={list}>
      <BookingList
        resource={list}
        empty={empty}
        header={
          <>
            <Segmented
              tabs
              label={words.title}
              options={words.tabs}
              icons={TAB_ICONS}
              value={status}
              onChange={(chosen) => navigation.setParams({ status: chosen })}
            />
            <SearchField
              {...box}
              label={text.history.search}
              placeholder={text.history.searchExample}
            />
          </>
        }
      />
    </ListScreen>
  );
}
