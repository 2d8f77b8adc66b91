import { useInboxCount } from '@attendance/client';
import { ClipboardCheck, TreePalm } from 'lucide-react';
import { lazy } from 'react';
import type { Area } from '../area';

export const requestsArea: Area = {
  pages: [
    {
      path: '/approvals',
      access: 'approver',
      Page: lazy(() => import('./ApprovalsPage')),
      menu: {
        label: 'requests.approvals.title',
        icon: ClipboardCheck,
        group: 'daily',
        useCount: useInboxCount,
      },
    },
    {
      path: '/leave-kinds',
      access: 'hr',
      Page: lazy(() => import('./LeaveKindsPage')),
      menu: { label: 'requests.kinds.title', icon: TreePalm, group: 'people' },
    },
  ],
  employeePanels: [
    {
      id: 'leave',
      label: 'requests.balance.title',
      Panel: lazy(() => import('./LeavePanel')),
    },
  ],
};
