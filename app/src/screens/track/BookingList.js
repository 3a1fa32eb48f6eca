import { useNavigation } from '@react-navigation/native';
import { useLoadAhead, useTimelinesAhead } from '../../api/bookings';
import { useToday } from '../../hooks/useToday';
import { List } from '../../components/kit/List';
import { BookingCard } from './BookingCard';

/** A customer's bookings as cards. Other props go to its List. */
export function BookingList(list) {
  const navigation = useNavigation();
  const day = useToday();
  useTimelinesAhead(list.resource.data);
  const loadAhead = useLoadAhead();
  const open = ({ id }) => navigation.navigate('BookingDetail', { id });
  const renderItem = ({ item }) => (
    <BookingCard booking={item} day={day} onDown={loadAhead} onOpen={open} />
  );
  return <List renderItem={renderItem} {...list} />;
}
