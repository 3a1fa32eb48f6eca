import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * A scanner types wherever the focus is, and ends with Enter. So a letter or digit typed outside any
 * field starts afresh in `input`. While that is covered, the focused button only loses the focus.
 */
export function useTypeAnywhere(input) {
  const navigation = useNavigation();
  useEffect(() => {
    function redirect({ key, target, ctrlKey, metaKey, altKey }) {
      if (!/^\w$/.test(key) || ctrlKey || metaKey || altKey) return;
      if (target.matches('input, textarea')) return;
      target.blur();
      if (!navigation.isFocused() || document.querySelector('[aria-modal="true"]')) return;
      input.current.focus();
      input.current.select();
    }
    document.addEventListener('keydown', redirect, true);
    return () => document.removeEventListener('keydown', redirect, true);
  }, [input, navigation]);
}
