import { Activity, Building2, ScrollText, Settings, Users } from 'lucide-react';
import { lazy } from 'react';
import type { PageEntry } from './area';
import { areas } from './areas';

const first: PageEntry[] = [
  {
    path: '/',
    access: 'approver',
    Page: lazy(() => import('./today/TodayPage')),
    menu: { label: 'office.today.title', icon: Activity, group: 'daily' },
  },
  {
    path: '/employees',
    access: 'hr',
    Page: lazy(() => import('./employees/EmployeesPage')),
    menu: { label: 'people.employees.title', icon: Users, group: 'people' },
  },
  {
    path: '/employees/import',
    access: 'hr',
    Page: lazy(() => import('./employees/ImportPage')),
  },
  {
    path: '/employees/:id',
    access: 'hr',
    Page: lazy(() => import('./employees/EmployeePage')),
  },
  {
    path: '/branches',
    access: 'hr',
    Page: lazy(() => import('./company/BranchesPage')),
    menu: { label: 'people.branches.title', icon: Building2, group: 'company' },
  },
];

const last: PageEntry[] = [
  {
    path: '/audit',
    access: 'hr',
    Page: lazy(() => import('./company/AuditPage')),
    menu: { label: 'office.audit.title', icon: ScrollText, group: 'company' },
  },
  {
    path: '/settings',
    access: 'hr',
    Page: lazy(() => import('./company/SettingsPage')),
    menu: { label: 'office.settings.menu', icon: Settings, group: 'company' },
  },
];

/** In the order of the menu. */
export const pages: PageEntry[] = [
  ...first,
  ...areas.flatMap(area => area.pages),
  ...last,
];
