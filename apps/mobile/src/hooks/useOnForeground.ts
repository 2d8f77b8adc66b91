import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs whenever the app comes back, as from the phone's settings. */
export function useOnForeground(handler: () => void): void {
  const onActive = useEffectEvent(handler);
  useEffect(() => {
    const watch = AppState.addEventListener('change', state => {
      if (state === 'active') onActive();
    });
    return () => watch.remove();
  }, []);
}
