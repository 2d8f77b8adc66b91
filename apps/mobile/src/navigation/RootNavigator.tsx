import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { MeContext } from '../hooks/useMe';
import { useStoreSelector } from '../redux/store';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { BlockedPunchScreen } from '../screens/attendance/BlockedPunchScreen';
import { ClockScreen } from '../screens/attendance/ClockScreen';
import { ActivationScreen } from '../screens/auth/ActivationScreen';
import { PermissionPrimerScreen } from '../screens/auth/PermissionPrimerScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useLiveSession } from '../session/useLiveSession';
import { useTheme } from '../themes/theme';
import { AREAS } from './areas';
import type { RouteName, StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();
const SCREEN_OPTIONS = { headerShown: false };
const AREA_SCREENS = AREAS.flatMap(({ screens = {} }) =>
  Object.entries(screens),
) as [RouteName, ComponentType][];
const BACKGROUND = AREAS.flatMap(area => area.background ?? []);

export function RootNavigator(): ReactElement {
  const { name, colors } = useTheme();
  const me = useStoreSelector(state => state.session.me);
  const base = name === 'dark' ? DarkTheme : DefaultTheme;
  return (
    // The key gives each person a fresh history.
    <NavigationContainer
      key={me?.id}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ enabled: false }}
    >
      {me ? (
        <MeContext value={me}>
          <SignedIn />
        </MeContext>
      ) : (
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Activation" component={ActivationScreen} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}

function SignedIn(): ReactElement {
  const primerSeen = useStoreSelector(state => state.preferences.primerSeen);
  useLiveSession();
  return (
    <>
      <Stack.Navigator
        initialRouteName={primerSeen ? 'Tabs' : 'PermissionPrimer'}
        screenOptions={SCREEN_OPTIONS}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="PermissionPrimer"
          component={PermissionPrimerScreen}
        />
        <Stack.Screen name="Clock" component={ClockScreen} />
        <Stack.Screen name="BlockedPunch" component={BlockedPunchScreen} />
        <Stack.Screen name="Admin" component={AdminScreen} />
        {AREA_SCREENS.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {BACKGROUND.map((hook, index) => (
        <Background key={index} useWork={hook} />
      ))}
    </>
  );
}

function Background({ useWork }: { useWork(): void }): null {
  useWork();
  return null;
}
