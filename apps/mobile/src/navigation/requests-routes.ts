import { useInboxCount, useOverdueCount } from '@attendance/client';
import type { LocalDate, RequestType } from '@attendance/rules';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Inbox from 'lucide-react-native/icons/inbox';
import { useInAppNotices } from '../notices/useInAppNotices';
import { useDraftSender } from '../requesting/useDraftSender';
import { useLeaveKinds } from '../requesting/usePeriodForm';
import { ApprovalsScreen } from '../screens/approvals/ApprovalsScreen';
import { EntryScreen } from '../screens/approvals/EntryScreen';
import { RequestsAdminScreen } from '../screens/approvals/RequestsAdminScreen';
import { TeamRequestScreen } from '../screens/approvals/TeamRequestScreen';
import { LeaveBalanceCard } from '../screens/balance/LeaveBalanceCard';
import { LeaveBalanceScreen } from '../screens/balance/LeaveBalanceScreen';
import { NoticesBell } from '../screens/notices/NoticesBell';
import { NoticesScreen } from '../screens/notices/NoticesScreen';
import { MissedPunchPrompt } from '../screens/requests/MissedPunchPrompt';
import { NewRequestScreen } from '../screens/requests/NewRequestScreen';
import { RequestDetailScreen } from '../screens/requests/RequestDetailScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { SwapPrompt } from '../screens/requests/SwapPrompt';
import type { Area } from './area';

declare module './routes' {
  interface RouteParams {
    NewRequest:
      | {
          type?: RequestType;
          workDate?: LocalDate;
          requestId?: string;
          draftId?: string;
          withdrawsId?: string;
        }
      | undefined;
    RequestDetail: { id: string };
    Approvals: undefined;
    TeamRequest: undefined;
    Entry: { id: string };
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
    TeamRequest: TeamRequestScreen,
    Entry: EntryScreen,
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
  homePrompts: [MissedPunchPrompt, SwapPrompt],
  homeCards: [LeaveBalanceCard],
  // The kinds are read ahead, so that the form has them offline.
  background: [useDraftSender, useInAppNotices, useLeaveKinds],
};
