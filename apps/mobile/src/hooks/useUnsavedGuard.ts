import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../components/modals/overlays';

/** Asks before typed text is lost. It returns how to leave without the question, after a save. */
export function useUnsavedGuard(dirty: boolean): (go?: () => void) => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return (go = navigation.goBack) => {
    saved.current = true;
    go();
  };
}
