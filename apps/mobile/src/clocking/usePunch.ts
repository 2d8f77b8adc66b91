import { CallError, currentLanguage, i18n } from '@attendance/client';
import type { NewPunch, Punch, RefusalBody } from '@attendance/contract';
import {
  CHALLENGE_LIFE,
  MAX_FIX_AGE,
  SECOND,
  formatInstant,
} from '@attendance/rules';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { toast } from '../components/modals/overlays';
import { useStack } from '../navigation/routes';
import { deviceHints, deviceNow } from '../services/device';
import { refusalOf, toNewPunch, type PunchPlan } from './punch-plan';
import { sendPunch, type SelfieFrames } from './send-punch';
import { readSureLocation } from './useFix';
import { showPunch } from './useToday';

const BLOCKING = ['mock', 'timezone', 'month_locked', 'no_branch'] as const;
const LONGEST_FIX_AGE = MAX_FIX_AGE - 5 * SECOND;
/** Leaves time for a new fix and the upload. */
const LONGEST_CHALLENGE_AGE = CHALLENGE_LIFE - 30 * SECOND;

/** The one that came with the `turn` that a selfie's frames show. */
interface Challenge {
  text: string;
  receivedAt: number;
}

/** What the screen must show, or nothing when the person has been taken to Home or to the blocked page. */
export type PunchFailure = RefusalBody | undefined;

export interface Punching {
  /** `asking` is the question to the server after a punch got no answer. */
  phase: 'idle' | 'sending' | 'asking';
  send(punch: NewPunch): Promise<PunchFailure>;
  sendSelfie(
    plan: PunchPlan,
    challenge: Challenge,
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

  async function finish(punch: Punch, corrected = false): Promise<void> {
    await showPunch(queries, punch);
    const time = formatInstant(
      punch.at,
      punch.timeZone,
      'HH:mm z',
      currentLanguage(),
    );
    const flagged = punch.status === 'flagged';
    const saved = i18n.t(
      `clock.${flagged ? 'savedForReview' : 'saved'}.${punch.type}`,
      { time },
    );
    toast(
      corrected ? i18n.t('clock.missedIn.saved', { saved }) : saved,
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
      const hints = [...(punch.hints ?? []), ...(await deviceHints())];
      const body = { ...punch, hints };
      const saved = await sendPunch(body, frames, () => setPhase('asking'));
      await finish(saved, punch.correction !== undefined);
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
    challenge: Challenge,
    frames: SelfieFrames,
  ): Promise<PunchFailure> {
    if (Date.now() - challenge.receivedAt > LONGEST_CHALLENGE_AGE) {
      await queries.invalidateQueries();
      return refusalOf('selfie_lapsed');
    }
    setPhase('sending');
    // Posing can outlast a fix, and the photos should not be lost to that.
    const aged = deviceNow() - plan.reading.fix.at > LONGEST_FIX_AGE;
    const reading = aged
      ? await readSureLocation().catch(() => plan.reading)
      : plan.reading;
    return send(
      toNewPunch({ ...plan, reading }, 'selfie', challenge.text),
      frames,
    );
  }

  return { phase, send, sendSelfie, refuse, finish };
}
