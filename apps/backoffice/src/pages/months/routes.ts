import {
  CalendarCheck,
  CalendarOff,
  CalendarRange,
  Clock,
  KeyRound,
} from 'lucide-react';
import { lazy } from 'react';
import type { Area } from '../area';

export const monthsArea: Area = {
  pages: [
    {
      path: '/roster',
      access: 'approver',
      Page: lazy(() => import('../roster/RosterPage')),
      menu: { label: 'roster.title', icon: CalendarRange, group: 'schedule' },
    },
    {
      path: '/shifts',
      access: 'hr',
      Page: lazy(() => import('../roster/ShiftsPage')),
      menu: { label: 'roster.shifts', icon: Clock, group: 'schedule' },
    },
    {
      path: '/holidays',
      access: 'hr',
      Page: lazy(() => import('../roster/HolidaysPage')),
      menu: { label: 'roster.holidays', icon: CalendarOff, group: 'schedule' },
    },
    {
      path: '/months',
      access: 'approver',
      Page: lazy(() => import('./MonthsPage')),
      menu: { label: 'months.title', icon: CalendarCheck, group: 'schedule' },
    },
    {
      path: '/api-keys',
      access: 'hr',
      Page: lazy(() => import('./ApiKeysPage')),
      menu: { label: 'months.keys.title', icon: KeyRound, group: 'company' },
    },
  ],
  employeePanels: [
    {
      id: 'attendance',
      label: 'months.attendance',
      Panel: lazy(() => import('./AttendancePanel')),
    },
  ],
};
