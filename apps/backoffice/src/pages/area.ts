import type { Employee } from '@attendance/contract';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';

export const MENU_GROUPS = ['daily', 'people', 'schedule', 'company'] as const;

export interface MenuEntry {
  label: ParseKeys;
  icon: LucideIcon;
  group: (typeof MENU_GROUPS)[number];
  /** A hook for the number of things that wait on this page. */
  useCount?(): number | undefined;
}

export interface PageEntry {
  path: string;
  /** `approver` includes HR. */
  access: 'approver' | 'hr';
  Page: ComponentType;
  menu?: MenuEntry;
}

/** A tab of the employee page. */
export interface EmployeePanel {
  id: string;
  label: ParseKeys;
  Panel: ComponentType<{ employee: Employee }>;
}

/** What one area of the product adds to the back office. */
export interface Area {
  pages: PageEntry[];
  employeePanels?: EmployeePanel[];
}

export function mayOpen(
  { role }: Employee,
  access: PageEntry['access'],
): boolean {
  return role === 'hr' || role === access;
}
