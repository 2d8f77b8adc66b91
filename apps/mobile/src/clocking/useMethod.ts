import type { AppMethod, Today } from '@attendance/contract';
import { useEffect, useRef, useState } from 'react';
import { usePreferences } from '../hooks/usePreferences';
import { biometricKind, type BiometricKind } from '../services/biometrics';

const MAX_TRIES = 3;

const OFFERS: Record<BiometricKind | 'none', AppMethod[]> = {
  fingerprint: ['fingerprint', 'selfie'],
  face: ['face', 'selfie'],
  either: ['fingerprint', 'face', 'selfie'],
  none: ['selfie'],
};

export interface MethodChoice {
  /** Empty until the phone has said what it has. */
  offered: AppMethod[];
  method: AppMethod | undefined;
  /** Why the selfie was chosen for the person. */
  steered: 'vouch' | 'fallback' | undefined;
  choose(method: AppMethod): void;
  steer(reason: 'vouch' | 'fallback'): void;
  /** Counts a failed prompt, and returns how many tries are left before the selfie takes over. */
  countFailure(): number;
}

export function needsVouching(proof: Today['proof']): boolean {
  return !proof.trusted && proof.selfieVouches;
}

export function useMethod(today: Today | undefined): MethodChoice {
  const [preferences, change] = usePreferences();
  const [offered, setOffered] = useState<AppMethod[]>([]);
  const [override, setOverride] = useState<'own' | 'vouch' | 'fallback'>();
  const failures = useRef(0);

  useEffect(() => {
    void biometricKind().then(kind => setOffered(OFFERS[kind ?? 'none']));
  }, []);

  const mode =
    override ?? (today && needsVouching(today.proof) ? 'vouch' : 'own');
  const preferred =
    offered.find(method => method === preferences.method) ?? offered[0];
  return {
    offered,
    method: mode === 'own' ? preferred : 'selfie',
    steered: mode === 'own' ? undefined : mode,
    steer: setOverride,
    choose(method) {
      change({ method });
      setOverride('own');
    },
    countFailure() {
      const left = Math.max(0, MAX_TRIES - ++failures.current);
      if (left === 0) setOverride('fallback');
      return left;
    },
  };
}
