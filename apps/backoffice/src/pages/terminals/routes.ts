import { useTerminalIssueCount } from '@attendance/client';
import { Fingerprint } from 'lucide-react';
import { lazy } from 'react';
import type { Area } from '../area';

export const terminalsArea: Area = {
  pages: [
    {
      path: '/terminals',
      access: 'hr',
      Page: lazy(() => import('./TerminalsPage')),
      menu: {
        label: 'terminals.title',
        icon: Fingerprint,
        group: 'company',
        useCount: useTerminalIssueCount,
      },
    },
    {
      path: '/terminals/:id',
      access: 'hr',
      Page: lazy(() => import('./TerminalPage')),
    },
  ],
};
