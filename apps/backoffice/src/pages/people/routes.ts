import { useRead } from '@attendance/client';
import { privacyCalls, supportCalls } from '@attendance/contract';
import { MessageCircle, ShieldCheck } from 'lucide-react';
import { lazy } from 'react';
import type { Area } from '../area';

export const peopleArea: Area = {
  pages: [
    {
      path: '/help',
      access: 'hr',
      Page: lazy(() => import('./HelpInboxPage')),
      menu: {
        label: 'support.inbox.title',
        icon: MessageCircle,
        group: 'daily',
        useCount: () => useRead(supportCalls.unread).data?.threads,
      },
    },
    {
      path: '/deletions',
      access: 'hr',
      Page: lazy(() => import('./DeletionsPage')),
      menu: {
        label: 'people.deletions.title',
        icon: ShieldCheck,
        group: 'people',
        useCount: () =>
          useRead(privacyCalls.deletions, { query: { status: 'open' } }).data
            ?.items.length,
      },
    },
  ],
};
