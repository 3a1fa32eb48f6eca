import { text } from '../../config/text';
import { IconButton } from './Button';
import { Input } from './Input';

export const SearchField = ({ value, onChangeText }) => (
  <Input
    icon="magnify"
    aria-label={text.history.search}
    placeholder={text.history.searchExample}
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
  />
);
