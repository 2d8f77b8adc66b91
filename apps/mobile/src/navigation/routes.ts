import type { RefusalBody } from '@attendance/contract';
import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Slip } from '../session/slip';

export type TabName = 'Home' | 'Requests' | 'Summary' | 'Profile';

/** Each route's parameters. An area adds its own in its routes file. */
export interface RouteParams {
  Slip: Slip;
  SignIn: { email: string } | undefined;
  Activation: { email: string };
  PermissionPrimer: undefined;
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  Clock: undefined;
  BlockedPunch: { refusal: RefusalBody };
  Admin: undefined;
}

export type RouteName = keyof RouteParams;
export type StackParams = { [Name in RouteName]: RouteParams[Name] };

/** The routes that open with no parameters. */
export type PlainRoute = {
  [Name in RouteName]: undefined extends RouteParams[Name] ? Name : never;
}[RouteName];

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  StackParams,
  Name
>;
export type StackNavigation = NativeStackNavigationProp<StackParams>;

export function useStack(): StackNavigation {
  return useNavigation<StackNavigation>();
}
