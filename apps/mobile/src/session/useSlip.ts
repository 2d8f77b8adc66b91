import { i18n } from '@attendance/client';
import { useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';
import { toast } from '../components';
import { useStoreSelector } from '../redux/store';
import { slipIn, type Slip } from './slip';

/** The slip whose link opened the app, until someone signs in. */
export function useSlip(): Slip | undefined {
  const signedInAs = useStoreSelector(state => state.session.me?.email);
  const [slip, setSlip] = useState<Slip>();
  if (signedInAs && slip) setSlip(undefined);

  const follow = useEffectEvent((link: string | null) => {
    const opened = slipIn(link ?? '');
    if (!opened) return;
    if (!signedInAs) setSlip(opened);
    else if (signedInAs !== opened.login)
      toast(i18n.t('phone.slip.signOutFirst', { login: opened.login }), 'warn');
  });

  useEffect(() => {
    void Linking.getInitialURL().then(link => follow(link));
    const watch = Linking.addEventListener('url', ({ url }) => follow(url));
    return () => watch.remove();
  }, []);
  return slip;
}
