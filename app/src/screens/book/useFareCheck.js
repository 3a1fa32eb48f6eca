import { useState } from 'react';
import { blankDraft, editedDraft } from '../../draft/edit';
import { bookableClass } from './rules';
import { fareOf } from '@seberang/domain/tariff';
import { keepCheckedFare } from '../../stores/fareCheck';
import { useFields } from '../../hooks/useForm';

/** A draft that belongs to nobody, and is not saved until the visitor asks to `book` it. */
export function useFareCheck(tariff, navigation) {
  const [{ fields, classChosen }, setDraft] = useState(blankDraft);
  const change = (edit) => setDraft((draft) => editedDraft(draft, edit));
  const form = useFields({ size_class: bookableClass(tariff) }, fields, change, {
    eager: ['size_class'],
  });

  function book() {
    const { dropoff_date, ...chosen } = fields;
    keepCheckedFare({ ...chosen, classChosen });
    navigation.navigate('SignUp');
  }

  const price = fields.route_id && fareOf(tariff, fields.route_id, fields.size_class);
  return { form, price, book };
}
