import { i18n } from '@attendance/client';
import { SECOND } from '@attendance/rules';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toast } from '../components';
import { useOnline } from '../hooks/useOnline';
import { sendDrafts, useDrafts } from './drafts';

/** The network can be up while the server is not, and then no event says when to try. */
const RETRY_EVERY = 10 * SECOND;

/** Sends drafts when the connection returns. */
export function useDraftSender(): void {
  const queries = useQueryClient();
  const online = useOnline();
  const waiting = useDrafts().some(draft => draft.refusal === null);

  useEffect(() => {
    if (!online || !waiting) return undefined;
    async function send(): Promise<void> {
      const { sent, refused } = await sendDrafts();
      if (refused > 0) toast(i18n.t('requests.draft.refusedNotice'), 'bad');
      else if (sent > 0) toast(i18n.t('requests.draft.sent'));
      if (sent > 0) await queries.invalidateQueries();
    }
    void send();
    const timer = setInterval(send, RETRY_EVERY);
    return () => clearInterval(timer);
  }, [online, waiting, queries]);
}
