import { useState } from 'react';
import { useTariff } from '../../api/tariff';
import { blankDraft, editedDraft } from '../../draft/edit';
import { bookableClass } from './rules';
import { fareOf, isUnbookable } from '@seberang/domain/tariff';
import { keepCheckedFare, useCheckedFare } from '../../stores/fareCheck';
import { useFields } from '../../hooks/useForm';

/**
 * A draft that belongs to nobody, and is not saved until the visitor asks to `book` it. It starts
 * from the fare that they last asked to book.
 */
export function useFareCheck(navigation) {
  const checked = useCheckedFare();
  const [{ fields, classChosen }, setDraft] = useState(() =>
    editedDraft(blankDraft(), checked?.fields ?? {}),
  );
  const tariff = useTariff((latest) => isUnbookable(latest, fields));
  const change = (edit) => setDraft((draft) => editedDraft(draft, edit));
  const form = useFields({ size_class: bookableClass(tariff.data) }, fields, change, {
    eager: ['size_class'],
  });
  const price = tariff.data && fareOf(tariff.data, fields.route_id, fields.size_class);

  function book() {
    const { dropoff_date, ...chosen } = fields;
    keepCheckedFare({ ...chosen, classChosen }, price);
    navigation.navigate('SignUp');
  }

  return { tariff, form, price, checked, book };
}
