import { useTerminalIssueCount } from '@attendance/client';
import type { PinFilter, TerminalFields } from '@attendance/contract';
import type { Zone } from '@attendance/rules';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { HeldScansScreen } from '../screens/admin/terminals/HeldScansScreen';
import { TerminalCommandsScreen } from '../screens/admin/terminals/TerminalCommandsScreen';
import { TerminalDetailScreen } from '../screens/admin/terminals/TerminalDetailScreen';
import { TerminalFormScreen } from '../screens/admin/terminals/TerminalFormScreen';
import { TerminalLogScreen } from '../screens/admin/terminals/TerminalLogScreen';
import { TerminalPinsScreen } from '../screens/admin/terminals/TerminalPinsScreen';
import { TerminalsScreen } from '../screens/admin/terminals/TerminalsScreen';
import type { Area } from './area';

declare module './routes' {
  interface RouteParams {
    Terminals: undefined;
    TerminalForm: { id?: string; draft: Partial<TerminalFields> };
    TerminalDetail: { id: string };
    TerminalPins: { terminalId?: string; show?: PinFilter['show'] };
    HeldScans: { terminalId?: string };
    TerminalCommands: { id: string; zone: Zone };
    TerminalLog: { id: string; zone: Zone };
  }
}

export const terminalsArea: Area = {
  screens: {
    Terminals: TerminalsScreen,
    TerminalForm: TerminalFormScreen,
    TerminalDetail: TerminalDetailScreen,
    TerminalPins: TerminalPinsScreen,
    HeldScans: HeldScansScreen,
    TerminalCommands: TerminalCommandsScreen,
    TerminalLog: TerminalLogScreen,
  },
  adminRows: [
    {
      section: 'organisation',
      icon: Fingerprint,
      title: 'terminals.title',
      hint: 'terminals.hint',
      route: 'Terminals',
      order: 40,
      useCount: useTerminalIssueCount,
    },
  ],
};
