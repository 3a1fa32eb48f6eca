import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useToday } from '../../hooks/useToday';
import { List } from '../../components/kit/List';
import { BookingCard } from './BookingCard';

/** A customer's bookings as cards. Other props go to its List. */
export function BookingList({ sailings, ...list }) {
  const navigation = useNavigation();
  const day = useToday();
  const open = useCallback(({ id }) => navigation.navigate('BookingDetail', { id }), [navigation]);
  const renderItem = useCallback(
    ({ item }) => <BookingCard booking={item} sailings={sailings} day={day} onOpen={open} />,
    [open, sailings, day],
  );
  return <List renderItem={renderItem} {...list} />;
}
