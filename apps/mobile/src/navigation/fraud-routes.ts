import { useFlaggedCount } from '@attendance/client';
import Flag from 'lucide-react-native/icons/flag';
import { FlaggedPunchesScreen } from '../screens/admin/flagged/FlaggedPunchesScreen';
import type { Area } from './area';

declare module './routes' {
  interface RouteParams {
    FlaggedPunches: undefined;
  }
}

export const fraudArea: Area = {
  screens: { FlaggedPunches: FlaggedPunchesScreen },
  homeTiles: [
    {
      icon: Flag,
      title: 'fraud.tile',
      route: 'FlaggedPunches',
      roles: ['approver'],
      order: 25,
      useCount: useFlaggedCount,
    },
  ],
  adminRows: [
    {
      section: 'review',
      icon: Flag,
      title: 'fraud.title',
      hint: 'fraud.menuHint',
      route: 'FlaggedPunches',
      order: 10,
      useCount: useFlaggedCount,
    },
  ],
};
