import { Banner } from '../../components/kit/Banner';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useText } from '../../stores/language';
import { usualSpelling } from './usualSpelling';

/** Every address is misspelt until its last letter has been typed. */
const PAUSE_MS = 600;

/** Offers the usual spelling of an `email` that seems mistyped. */
export function SpellingHint({ email, onUse }) {
  const words = useText().auth;
  const usual = useDebouncedValue(email, PAUSE_MS) === email && usualSpelling(email);
  if (!usual) return null;
  return (
    <Banner
      urgent
      tone="warning"
      message={words.didYouMean(usual)}
      action={{ label: words.useSpelling, onPress: () => onUse(usual) }}
    />
  );
}
