import { CallError, i18n } from '@attendance/client';
import type { NewPunch, Today } from '@attendance/contract';
import { MINUTE } from '@attendance/rules';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOnline } from '../hooks/useOnline';
import { useStack } from '../navigation/routes';
import { newId } from '../services/ids';
import { proveWithBiometrics, registerKey } from './biometric-proof';
import { foreseeRefusal, toNewPunch, type PunchPlan } from './punch-plan';
import { useFix, type CurrentFix } from './useFix';
import { useMethod, type MethodChoice } from './useMethod';
import { usePunch, type PunchFailure } from './usePunch';
import { useToday } from './useToday';

const OLDEST_CHALLENGE = 3 * MINUTE;

export type Intent = Omit<PunchPlan, 'id' | 'reading'>;

export interface Clocking {
  today: ReturnType<typeof useToday>;
  fix: CurrentFix;
  methods: MethodChoice;
  offline: boolean;
  busy: boolean;
  asking: boolean;
  failure: PunchFailure;
  forgetFailure(): void;
  clock(intent: Intent): void;
}

/** Everything between the Clock button and a saved punch. */
export function useClocking(): Clocking {
  const navigation = useStack();
  const [id] = useState(newId);
  const today = useToday({ fresh: true });
  const fix = useFix();
  const methods = useMethod(today.data);
  const punching = usePunch();
  const online = useOnline();
  const focused = useIsFocused();
  const [triedAt, setTriedAt] = useState(0);

  async function withBiometrics(
    punch: NewPunch,
    { proof }: Today,
  ): Promise<PunchFailure> {
    const result = await proveWithBiometrics(punch, proof);
    if (result.status === 'signed')
      return punching.send({ ...punch, signature: result.signature });
    if (result.status !== 'cancelled') {
      methods.steer(result.status === 'vouch' ? 'vouch' : 'fallback');
      return undefined;
    }
    const count = methods.countFailure();
    return count > 0
      ? { code: 'unverified', message: i18n.t('clock.triesLeft', { count }) }
      : undefined;
  }

  async function attempt(intent: Intent): Promise<PunchFailure> {
    const { reading } = fix;
    const { method } = methods;
    // Even when the phone seems offline, only a call that fails may stop a punch.
    const doubtful =
      !online ||
      today.isError ||
      Date.now() - today.dataUpdatedAt > OLDEST_CHALLENGE;
    const { data } = doubtful
      ? await today.refetch({ throwOnError: true })
      : today;
    if (!data || !reading || !method) return undefined;

    const plan = { ...intent, id, reading };
    const punch = toNewPunch(plan, method, data.challenge);
    const refusal = foreseeRefusal(punch, data);
    // A faked location is sent all the same, with no proof, so that HR sees the attempt.
    if (refusal?.code === 'mock') return punching.send(punch);
    if (refusal) return punching.refuse(refusal);
    if (method !== 'selfie') return withBiometrics(punch, data);

    // Registered first, the key is vouched for by the same selfie. The selfie itself needs none.
    if (methods.offered.length > 1)
      await registerKey(data.proof).catch(() => undefined);
    navigation.navigate('Selfie', { plan });
    return undefined;
  }

  const work = useMutation({
    mutationFn: (intent: Intent) =>
      attempt(intent).catch((error): PunchFailure => {
        if (error instanceof CallError) return error.refusal;
        throw error;
      }),
    onSettled: () => setTriedAt(Date.now()),
  });

  // A punch that got no answer may turn up later, and the live stream then brings it.
  const lastPunch = today.data?.lastPunch;
  const turnedUp = focused && !work.isPending && lastPunch?.id === id;
  const finishLate = useEffectEvent(
    () => lastPunch && void punching.finish(lastPunch),
  );
  useEffect(() => {
    if (turnedUp) finishLate();
  }, [turnedUp]);

  const refusal = work.data?.code === 'offline' ? undefined : work.data;
  // A punch that found no connection stands as news only until the server is next heard from.
  const cutOff =
    work.data?.code === 'offline' && today.dataUpdatedAt <= triedAt;
  return {
    today,
    fix,
    methods,
    offline: !online || cutOff || today.error?.code === 'offline',
    busy: work.isPending || turnedUp,
    asking: punching.phase === 'asking',
    failure: work.error
      ? { code: 'unexpected', message: i18n.t('clock.unexpected') }
      : refusal,
    forgetFailure: () => void (work.isPending || work.reset()),
    clock: work.mutate,
  };
}
