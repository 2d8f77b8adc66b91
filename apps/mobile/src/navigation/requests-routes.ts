import { useInboxCount, useOverdueCount } from '@attendance/client';
import type { LocalDate, RequestType } from '@attendance/rules';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Inbox from 'lucide-react-native/icons/inbox';
import { useInAppNotices } from '../notices/useInAppNotices';
import { useDraftSender } from '../requesting/useDraftSender';
import { ApprovalsScreen } from '../screens/approvals/ApprovalsScreen';
import { RequestsAdminScreen } from '../screens/approvals/RequestsAdminScreen';
import { LeaveBalanceCard } from '../screens/balance/LeaveBalanceCard';
import { LeaveBalanceScreen } from '../screens/balance/LeaveBalanceScreen';
import { NoticesBell } from '../screens/notices/NoticesBell';
import { NoticesScreen } from '../screens/notices/NoticesScreen';
import { MissedPunchPrompt } from '../screens/requests/MissedPunchPrompt';
import { NewRequestScreen } from '../screens/requests/NewRequestScreen';
import { RequestDetailScreen } from '../screens/requests/RequestDetailScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import type { Area } from './area';

declare module './routes' {
  interface RouteParams {
    NewRequest:
      | {
          type?: RequestType;
          workDate?: LocalDate;
          requestId?: string;
          draftId?: string;
        }
      | undefined;
    RequestDetail: { id: string };
    Approvals: undefined;
    LeaveBalance: undefined;
    Notices: undefined;
    RequestsAdmin: undefined;
  }
}

export const requestsArea: Area = {
  screens: {
    NewRequest: NewRequestScreen,
    RequestDetail: RequestDetailScreen,
    Approvals: ApprovalsScreen,
    LeaveBalance: LeaveBalanceScreen,
    Notices: NoticesScreen,
    RequestsAdmin: RequestsAdminScreen,
  },
  tabs: { Requests: RequestsScreen },
  homeTiles: [
    {
      icon: Inbox,
      title: 'requests.approvals.title',
      route: 'Approvals',
      order: 10,
      roles: ['approver', 'hr'],
      useCount: useInboxCount,
    },
    { icon: FilePlus, title: 'requests.new', route: 'NewRequest', order: 40 },
  ],
  adminRows: [
    {
      section: 'review',
      icon: ClipboardList,
      title: 'requests.admin.title',
      hint: 'requests.admin.hint',
      route: 'RequestsAdmin',
      order: 20,
      useCount: useOverdueCount,
    },
  ],
  homeActions: [NoticesBell],
  homePrompts: [MissedPunchPrompt],
  homeCards: [LeaveBalanceCard],
  background: [useDraftSender, useInAppNotices],
};
