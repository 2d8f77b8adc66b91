import type { ReactElement } from 'react';
import { ClockDisc } from '../components/buttons/ClockDisc';
import { BlockedPunchScreen } from '../screens/attendance/BlockedPunchScreen';
import { ClockScreen } from '../screens/attendance/ClockScreen';
import { PermissionPrimerScreen } from '../screens/auth/PermissionPrimerScreen';
import type { Area } from './area';
import { useStack } from './routes';

export const clockingArea: Area = {
  screens: {
    PermissionPrimer: PermissionPrimerScreen,
    Clock: ClockScreen,
    BlockedPunch: BlockedPunchScreen,
  },
};

/** The disc in the middle of the bottom bar. */
export function MainAction(): ReactElement {
  const navigation = useStack();
  return <ClockDisc onPress={() => navigation.navigate('Clock')} />;
}
