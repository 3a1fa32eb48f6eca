import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A letter or digit that is typed outside any field starts afresh in `input`, unless that is covered. */
export function useTypeAnywhere(input) {
  const navigation = useNavigation();
  useEffect(() => {
    function redirect({ key, target, ctrlKey, metaKey, altKey }) {
      if (!/^\w$/.test(key) || ctrlKey || metaKey || altKey) return;
      if (target.matches('input, textarea')) return;
      if (!navigation.isFocused() || document.querySelector('[aria-modal="true"]')) return;
      input.current.focus();
      input.current.select();
    }
    document.addEventListener('keydown', redirect, true);
    return () => document.removeEventListener('keydown', redirect, true);
  }, [input, navigation]);
}
