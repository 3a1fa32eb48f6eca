import { useText } from '../../stores/language';
import { IconButton } from './Button';
import { Input } from './Input';

/** A search box with a clear button. Its `label` is only spoken; other props go to its Input. */
export function SearchField({ label, value, onChangeText, ...props }) {
  const text = useText();
  return (
    <Input
      icon="magnify"
      aria-label={label}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      after={
        value ? (
          <IconButton icon="close" label={text.clearSearch} onPress={() => onChangeText('')} />
        ) : null
      }
      {...props}
    />
  );
}
