import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

/** The refusal that led back to this step. It goes when the step is left, as it may stop being true. */
export function useRefusal() {
  const navigation = useNavigation();
  const refusal = useRoute().params?.refusal;
  useEffect(
    () =>
      refusal && navigation.addListener('blur', () => navigation.setParams({ refusal: undefined })),
    [navigation, refusal],
  );
  return refusal;
}
