import { CallError, currentLanguage, i18n } from '@attendance/client';
import type { NewPunch, Punch, RefusalBody } from '@attendance/contract';
import { MAX_FIX_AGE, SECOND, formatInstant } from '@attendance/rules';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { toast } from '../components/modals/overlays';
import { useStack } from '../navigation/routes';
import { deviceHints, deviceNow } from '../services/device';
import { readLocation } from '../services/location';
import { toNewPunch, type PunchPlan } from './punch-plan';
import { sendPunch, type SelfieFrames } from './send-punch';
import { showPunch } from './useToday';

const BLOCKING = ['mock', 'timezone', 'month_locked', 'no_branch'] as const;
const LONGEST_FIX_AGE = MAX_FIX_AGE - 5 * SECOND;

/** What the screen must show, or nothing when the person has been taken to Home or to the blocked page. */
export type PunchFailure = RefusalBody | undefined;

export interface Punching {
  /** `asking` is the question to the server after a punch got no answer. */
  phase: 'idle' | 'sending' | 'asking';
  send(punch: NewPunch): Promise<PunchFailure>;
  /** `challenge` is the one that came with the `turn` that the frames show. */
  sendSelfie(
    plan: PunchPlan,
    challenge: string,
    frames: SelfieFrames,
  ): Promise<PunchFailure>;
  refuse(refusal: RefusalBody): PunchFailure;
  finish(punch: Punch): Promise<void>;
}

/** The last step of clocking, whatever the proof. */
export function usePunch(): Punching {
  const navigation = useStack();
  const queries = useQueryClient();
  const [phase, setPhase] = useState<Punching['phase']>('idle');

  async function finish(punch: Punch): Promise<void> {
    await showPunch(queries, punch);
    const time = formatInstant(
      punch.at,
      punch.timeZone,
      'HH:mm z',
      currentLanguage(),
    );
    const flagged = punch.status === 'flagged';
    toast(
      i18n.t(`clock.${flagged ? 'savedForReview' : 'saved'}.${punch.type}`, {
        time,
      }),
      flagged ? 'warn' : 'good',
    );
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  function refuse(refusal: RefusalBody): PunchFailure {
    if (!BLOCKING.some(code => code === refusal.code)) return refusal;
    navigation.navigate('BlockedPunch', { refusal });
    return undefined;
  }

  async function send(
    punch: NewPunch,
    frames?: SelfieFrames,
  ): Promise<PunchFailure> {
    setPhase('sending');
    try {
      const body = { ...punch, hints: await deviceHints() };
      await finish(await sendPunch(body, frames, () => setPhase('asking')));
      return undefined;
    } catch (error) {
      if (!(error instanceof CallError)) throw error;
      // A refusal may mean that the status or the challenge was out of date.
      if (error.status !== 0) void queries.invalidateQueries();
      return refuse(error.refusal);
    } finally {
      setPhase('idle');
    }
  }

  async function sendSelfie(
    plan: PunchPlan,
    challenge: string,
    frames: SelfieFrames,
  ): Promise<PunchFailure> {
    setPhase('sending');
    // Posing can outlast a fix, and the photos should not be lost to that.
    const aged = deviceNow() - plan.reading.fix.at > LONGEST_FIX_AGE;
    const reading = aged
      ? await readLocation().catch(() => plan.reading)
      : plan.reading;
    return send(toNewPunch({ ...plan, reading }, 'selfie', challenge), frames);
  }

  return { phase, send, sendSelfie, refuse, finish };
}
