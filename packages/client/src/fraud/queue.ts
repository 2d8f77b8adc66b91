import {
  reviewCalls,
  signalCalls,
  type Punch,
  type PunchCase,
} from '@attendance/contract';
import { reviewSteps, type ReviewStep } from '@attendance/rules';
import { useState } from 'react';
import { usePages, useRead, useWrite, type PagesResult } from '../hooks';
import { i18n } from '../i18n';

export interface Reviewing {
  /** Resolves to a sentence that says what happened. Several punches must all be flagged. */
  decide(punches: Punch[], step: ReviewStep, reason?: string): Promise<string>;
  busy: boolean;
}

export interface ReviewQueue extends Reviewing {
  punches: PagesResult<typeof reviewCalls.queue>;
  /** It lists decisions that were made, which are changed one at a time. */
  decided: boolean;
  selected: PunchCase[];
  toggle(punch: PunchCase): void;
  /** Selects all that are shown, or none once any is selected. */
  toggleAll(): void;
}

/** The buttons for one punch, or with `counted` for a selection. */
export function reviewChoices(
  punches: Punch[],
  counted = false,
): { step: ReviewStep; label: string }[] {
  const n = punches.length;
  return (punches[0] ? reviewSteps(punches[0]) : []).map(step => ({
    step,
    label:
      counted && step !== 'undo'
        ? i18n.t(`fraud.${step}Many`, { n })
        : i18n.t(`fraud.${step}`),
  }));
}

export function useReviewing(): Reviewing {
  const one = useWrite(reviewCalls.review);
  const many = useWrite(reviewCalls.reviewMany);
  const undo = useWrite(reviewCalls.undo);

  /** Gives how many were decided. A lone punch goes by the call that says why not. */
  async function send(
    punches: Punch[],
    decision: ReviewStep,
    reason?: string,
  ): Promise<number> {
    const [first] = punches;
    if (!first) return 0;
    const params = { id: first.id };
    if (decision === 'undo') return undo.mutateAsync({ params }).then(() => 1);
    const body = { decision, reason, ifStatus: first.status };
    if (punches.length === 1)
      return one.mutateAsync({ params, body }).then(() => 1);
    const ids = punches.map(punch => punch.id);
    return (await many.mutateAsync({ body: { ...body, ids } })).reviewed.length;
  }

  return {
    async decide(punches, step, reason) {
      const count = await send(punches, step, reason);
      const done = i18n.t(`fraud.done.${step}`, { count });
      const n = punches.length - count;
      return n > 0 ? `${done}. ${i18n.t('fraud.skipped', { n })}` : done;
    },
    busy: one.isPending || many.isPending || undo.isPending,
  };
}

/** The punches that await the user, their selection among them and the decision, for phone and back office alike. */
export function useReviewQueue(filter: {
  decided: boolean;
  branchId?: string;
  employeeId?: string;
}): ReviewQueue {
  const pages = usePages(reviewCalls.queue, {
    query: { limit: 50, ...filter },
  });
  const { decide, busy } = useReviewing();
  const [ticked, setTicked] = useState<string[]>([]);
  // Hidden at once, and for as long as the list still holds these very rows.
  const [gone, setGone] = useState<Punch[]>([]);
  const items = pages.items.filter(punch => !gone.includes(punch));
  const open = items.filter(punch => punch.mayReview && !filter.decided);
  const selected = open.filter(punch => ticked.includes(punch.id));

  return {
    punches: { ...pages, items },
    decided: filter.decided,
    selected,
    toggle: ({ id }) =>
      setTicked(ids =>
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
    toggleAll: () =>
      setTicked(selected.length > 0 ? [] : open.map(punch => punch.id)),
    async decide(punches, step, reason) {
      const done = await decide(punches, step, reason);
      setGone(punches);
      setTicked(ids =>
        ids.filter(id => !punches.some(punch => punch.id === id)),
      );
      return done;
    },
    busy,
  };
}

export function useFlaggedCount(): number | undefined {
  return useRead(signalCalls.waiting).data?.count;
}

/** For HR alone. */
export function useRecentPunches(
  employeeId: string,
): ReturnType<typeof useRead<typeof reviewCalls.punches>> {
  return useRead(reviewCalls.punches, { query: { employeeId, limit: 8 } });
}
