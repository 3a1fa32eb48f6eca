import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { List } from '../kit/List';
import { BookingCard } from './BookingCard';

/** Booking cards, each of which `opens` the screen of that name. */
export function BookingList({ opens, ...list }) {
  const navigation = useNavigation();
  const open = useCallback(({ id }) => navigation.navigate(opens, { id }), [navigation, opens]);
  const renderItem = useCallback(
    ({ item }) => <BookingCard booking={item} onOpen={open} />,
    [open],
  );
  return <List renderItem={renderItem} {...list} />;
}
