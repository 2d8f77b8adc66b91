import { MAX_FIX_AGE, SECOND } from '@attendance/rules';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useNow } from '../hooks/useNow';
import { useOnForeground } from '../hooks/useOnForeground';
import {
  LocationError,
  readLocation,
  type LocationFailure,
  type LocationReading,
} from '../services/location';
import {
  checkLocationPermission,
  requestLocationPermission,
} from '../services/permissions';

export type FixProblem = LocationFailure | 'approximate' | 'stale';

interface Outcome {
  reading?: LocationReading;
  problem?: FixProblem;
}

export interface CurrentFix extends Outcome {
  locating: boolean;
  refresh(): void;
}

export async function readSureLocation(): Promise<LocationReading> {
  const reading = await readLocation();
  return reading.undecided ? readLocation() : reading;
}

async function locate(): Promise<Outcome> {
  const held = await checkLocationPermission();
  const permission =
    held === 'granted' ? held : await requestLocationPermission();
  if (permission === 'approximate') return { problem: permission };
  if (permission !== 'granted') return { problem: 'denied' };
  return { reading: await readSureLocation() };
}

/** Reads the location when the screen comes into view, and whenever the person asks. */
export function useFix(): CurrentFix {
  const [outcome, setOutcome] = useState<Outcome>({});
  const [locating, setLocating] = useState(true);
  const underWay = useRef(false);
  const now = useNow(SECOND);

  const refresh = useCallback(() => {
    if (underWay.current) return;
    underWay.current = true;
    setLocating(true);
    void locate()
      .catch((error): Outcome => ({
        problem: error instanceof LocationError ? error.reason : 'timeout',
      }))
      .then(next => {
        underWay.current = false;
        setOutcome(next);
        setLocating(false);
      });
  }, []);

  useFocusEffect(refresh);
  // Back from the settings. Asking again here would loop, since the system's question also leaves the foreground.
  useOnForeground(async () => {
    const refused =
      outcome.problem === 'denied' || outcome.problem === 'approximate';
    if (refused && (await checkLocationPermission()) === 'granted') refresh();
  });

  const { reading } = outcome;
  const problem =
    reading && now - reading.fix.at > MAX_FIX_AGE ? 'stale' : outcome.problem;
  return {
    reading,
    problem: locating ? undefined : problem,
    locating,
    refresh,
  };
}
