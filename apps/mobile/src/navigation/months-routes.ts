import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import { MonthCloseScreen } from '../screens/admin/months/MonthCloseScreen';
import { ShiftsScreen } from '../screens/admin/roster/ShiftsScreen';
import {
  MemberSummaryScreen,
  SummaryScreen,
} from '../screens/attendance/SummaryScreen';
import { TeamTodayScreen } from '../screens/attendance/TeamTodayScreen';
import { useReminders } from '../scheduling/useReminders';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import type { Area } from './area';

declare module './routes' {
  interface RouteParams {
    TeamToday: undefined;
    MemberSummary: { employeeId: string; fullName: string };
    Shifts: undefined;
    Schedule: { date?: string } | undefined;
    MonthClose: undefined;
  }
}

export const monthsArea: Area = {
  screens: {
    TeamToday: TeamTodayScreen,
    MemberSummary: MemberSummaryScreen,
    Shifts: ShiftsScreen,
    Schedule: ScheduleScreen,
    MonthClose: MonthCloseScreen,
  },
  tabs: { Summary: SummaryScreen },
  background: [useReminders],
  homeTiles: [
    {
      icon: Users,
      title: 'months.team.title',
      route: 'TeamToday',
      order: 20,
      roles: ['approver', 'hr'],
    },
  ],
  adminRows: [
    {
      section: 'organisation',
      icon: Clock,
      title: 'roster.shifts',
      hint: 'roster.shiftsHint',
      route: 'Shifts',
      order: 30,
    },
    {
      section: 'payroll',
      icon: CalendarCheck,
      title: 'months.close.title',
      hint: 'months.close.hint',
      route: 'MonthClose',
      order: 10,
    },
  ],
};
