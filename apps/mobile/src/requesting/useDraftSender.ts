import { i18n } from '@attendance/client';
import { SECOND } from '@attendance/rules';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toast } from '../components';
import { useOnline } from '../hooks/useOnline';
import { useDraftsWait } from './drafts';
import { sendDrafts } from './send-drafts';

/** The network can be up while the server is not, and then no event says when to try. */
const RETRY_EVERY = 10 * SECOND;

/** One message shows at a time, so the gravest comes first. */
const NEWS = [
  ['decided', 'phone.draft.decided', 'bad'],
  ['refused', 'requests.draft.refusedNotice', 'bad'],
  ['cancelled', 'phone.draft.cancelled', 'good'],
  ['sent', 'requests.draft.sent', 'good'],
] as const;

/** Sends drafts when the connection returns. */
export function useDraftSender(): void {
  const queries = useQueryClient();
  const online = useOnline();
  const waiting = useDraftsWait();

  useEffect(() => {
    if (!online || !waiting) return undefined;
    async function send(): Promise<void> {
      const outcomes = await sendDrafts();
      const [, text, tone] =
        NEWS.find(([kind]) => outcomes.includes(kind)) ?? [];
      if (!text) return;
      toast(i18n.t(text), tone);
      await queries.invalidateQueries();
    }
    void send();
    const timer = setInterval(send, RETRY_EVERY);
    return () => clearInterval(timer);
  }, [online, waiting, queries]);
}
