import { useRead } from '@attendance/client';
import {
  privacyCalls,
  supportCalls,
  type Branch,
  type EmployeeDocument,
} from '@attendance/contract';
import Building from 'lucide-react-native/icons/building';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { HelpButton } from '../components/buttons/HelpButton';
import { BranchesScreen } from '../screens/admin/company/BranchesScreen';
import { BranchFormScreen } from '../screens/admin/company/BranchFormScreen';
import { CompanySettingsScreen } from '../screens/admin/company/CompanySettingsScreen';
import { DeletionRequestsScreen } from '../screens/admin/employees/DeletionRequestsScreen';
import { EmployeeFormScreen } from '../screens/admin/employees/EmployeeFormScreen';
import { EmployeesScreen } from '../screens/admin/employees/EmployeesScreen';
import { HelpChatScreen } from '../screens/help/HelpChatScreen';
import { HelpInboxScreen } from '../screens/help/HelpInboxScreen';
import { DocumentScreen } from '../screens/profile/DocumentScreen';
import { PasswordChangeScreen } from '../screens/profile/PasswordChangeScreen';
import { PrivacyScreen } from '../screens/profile/PrivacyScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import type { Area } from './area';

declare module './routes' {
  interface RouteParams {
    Document: { document: EmployeeDocument };
    PasswordChange: undefined;
    Privacy: undefined;
    HelpChat: { employeeId: string; name: string } | undefined;
    HelpInbox: undefined;
    Employees: undefined;
    EmployeeForm: { id?: string } | undefined;
    DeletionRequests: undefined;
    Branches: undefined;
    BranchForm: { branch: Branch } | undefined;
    CompanySettings: undefined;
  }
}

export const peopleArea: Area = {
  tabs: { Profile: ProfileScreen },
  screens: {
    Document: DocumentScreen,
    PasswordChange: PasswordChangeScreen,
    Privacy: PrivacyScreen,
    HelpChat: HelpChatScreen,
    HelpInbox: HelpInboxScreen,
    Employees: EmployeesScreen,
    EmployeeForm: EmployeeFormScreen,
    DeletionRequests: DeletionRequestsScreen,
    Branches: BranchesScreen,
    BranchForm: BranchFormScreen,
    CompanySettings: CompanySettingsScreen,
  },
  homeActions: [HelpButton],
  adminRows: [
    {
      section: 'review',
      order: 30,
      icon: MessageCircle,
      title: 'support.inbox.title',
      hint: 'support.inbox.hint',
      route: 'HelpInbox',
      useCount: () => useRead(supportCalls.unread).data?.threads,
    },
    {
      section: 'review',
      order: 40,
      icon: ShieldCheck,
      title: 'people.deletions.title',
      hint: 'people.deletions.hint',
      route: 'DeletionRequests',
      useCount: () =>
        useRead(privacyCalls.deletions, { query: { status: 'open' } }).data
          ?.items.length,
    },
    {
      section: 'organisation',
      order: 10,
      icon: Users,
      title: 'people.employees.title',
      hint: 'people.employees.hint',
      route: 'Employees',
    },
    {
      section: 'organisation',
      order: 20,
      icon: Store,
      title: 'people.branches.title',
      hint: 'people.branches.hint',
      route: 'Branches',
    },
    {
      section: 'organisation',
      order: 50,
      icon: Building,
      title: 'people.settings.title',
      hint: 'people.settings.hint',
      route: 'CompanySettings',
    },
  ],
};
