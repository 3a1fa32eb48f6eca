import { useNavigation } from '@react-navigation/native';
import { useTimelinesAhead } from '../../api/bookings';
import { useToday } from '../../hooks/useToday';
import { List } from '../../components/kit/List';
import { BookingCard } from './BookingCard';

/** A customer's bookings as cards. Other props go to its List. */
export function BookingList(list) {
  const navigation = useNavigation();
  const day = useToday();
  useTimelinesAhead(list.resource.data);
  const open = ({ id }) => navigation.navigate('BookingDetail', { id });
  const renderItem = ({ item }) => <BookingCard booking={item} day={day} onOpen={open} />;
  return <List renderItem={renderItem} {...list} />;
}
