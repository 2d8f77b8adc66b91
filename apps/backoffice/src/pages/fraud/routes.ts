import { useFlaggedCount } from '@attendance/client';
import { Flag } from 'lucide-react';
import { lazy } from 'react';
import type { Area } from '../area';

export const fraudArea: Area = {
  pages: [
    {
      path: '/flagged',
      access: 'approver',
      Page: lazy(() => import('./FlaggedPage')),
      menu: {
        label: 'fraud.title',
        icon: Flag,
        group: 'daily',
        useCount: useFlaggedCount,
      },
    },
  ],
};
