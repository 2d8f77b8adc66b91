import type { NoticeLink } from '@attendance/contract';
import type { PlainRoute, StackNavigation } from '../navigation/routes';

const ROUTES = {
  approvals: 'Approvals',
  balance: 'LeaveBalance',
  flagged: 'FlaggedPunches',
  terminals: 'Terminals',
  help: 'HelpChat',
  'help-inbox': 'HelpInbox',
  deletions: 'DeletionRequests',
  months: 'MonthClose',
} satisfies Record<string, PlainRoute>;

export function followLink(
  navigation: StackNavigation,
  { to, id = '' }: NoticeLink,
): void {
  switch (to) {
    case 'request':
      return navigation.navigate('RequestDetail', { id });
    case 'employee':
      return navigation.navigate('EmployeeForm', { id });
    case 'schedule':
      return navigation.navigate('Schedule', { date: id || undefined });
    case 'roster':
      return navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    case 'summary':
      return navigation.navigate('Tabs', { screen: 'Summary' }, { pop: true });
    default:
      // A newer server may name a place that this app lacks.
      if (to in ROUTES) navigation.navigate(ROUTES[to]);
  }
}
