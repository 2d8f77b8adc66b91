import {
  reviewCalls,
  signalCalls,
  type PunchCase,
  type Review,
} from '@attendance/contract';
import { useState } from 'react';
import { usePages, useRead, useWrite, type PagesResult } from '../hooks';
import { i18n } from '../i18n';

export interface ReviewQueue {
  flagged: PagesResult<typeof reviewCalls.punches>;
  selected: PunchCase[];
  toggle(punch: PunchCase): void;
  /** Selects all that are shown, or none once any is selected. */
  toggleAll(): void;
  /** Resolves to a sentence that says what happened. */
  decide(punches: PunchCase[], review: Review): Promise<string>;
  busy: boolean;
}

/** The flagged punches, HR's selection among them and the decision, for phone and back office alike. */
export function useReviewQueue(
  filter: { branchId?: string; employeeId?: string } = {},
): ReviewQueue {
  const pages = usePages(reviewCalls.punches, {
    query: { status: 'flagged', limit: 50, ...filter },
  });
  const one = useWrite(reviewCalls.review);
  const many = useWrite(reviewCalls.reviewMany);
  const [ticked, setTicked] = useState<string[]>([]);
  // Hidden at once, so that a quick second key press meets the next punch and not this one again.
  const [decided, setDecided] = useState<string[]>([]);
  const items = pages.items.filter(punch => !decided.includes(punch.id));
  const open = items.filter(punch => punch.mayReview);
  const selected = open.filter(punch => ticked.includes(punch.id));

  async function send(ids: string[], review: Review): Promise<string[]> {
    const [id, ...others] = ids;
    if (id && others.length === 0) {
      await one.mutateAsync({ params: { id }, body: review });
      return ids;
    }
    return (await many.mutateAsync({ body: { ...review, ids } })).reviewed;
  }

  return {
    flagged: { ...pages, items },
    selected,
    toggle: ({ id }) =>
      setTicked(ids =>
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
    toggleAll: () =>
      setTicked(selected.length > 0 ? [] : open.map(punch => punch.id)),
    async decide(punches, review) {
      const reviewed = await send(
        punches.map(punch => punch.id),
        review,
      );
      setDecided(ids => [...ids, ...reviewed]);
      const count = reviewed.length;
      const done = i18n.t(`fraud.done.${review.decision}`, { count });
      const n = punches.length - count;
      return n > 0 ? `${done}. ${i18n.t('fraud.skipped', { n })}` : done;
    },
    busy: one.isPending || many.isPending,
  };
}

export function useFlaggedCount(): number | undefined {
  return useRead(signalCalls.waiting).data?.count;
}

export function useRecentPunches(
  employeeId: string,
): ReturnType<typeof useRead<typeof reviewCalls.punches>> {
  return useRead(reviewCalls.punches, { query: { employeeId, limit: 8 } });
}
