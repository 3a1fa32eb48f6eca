import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useToday } from '../../hooks/useToday';
import { List } from '../kit/List';
import { BookingCard } from './BookingCard';

/** Booking cards, each of which `opens` the screen of that name. */
export function BookingList({ opens, sailings, ...list }) {
  const navigation = useNavigation();
  const day = useToday();
  const open = useCallback(({ id }) => navigation.navigate(opens, { id }), [navigation, opens]);
  const renderItem = useCallback(
    ({ item }) => <BookingCard booking={item} sailings={sailings} day={day} onOpen={open} />,
    [open, sailings, day],
  );
  return <List renderItem={renderItem} {...list} />;
}
