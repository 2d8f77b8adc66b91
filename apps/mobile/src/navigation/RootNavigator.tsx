import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { MeContext } from '../hooks/useMe';
import { useStoreSelector } from '../redux/store';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { ActivationScreen } from '../screens/auth/ActivationScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SlipScreen } from '../screens/auth/SlipScreen';
import type { Slip } from '../session/slip';
import { useLiveSession } from '../session/useLiveSession';
import { useSlip } from '../session/useSlip';
import { makeStyles, sizes, useTheme } from '../themes/theme';
import { AREAS } from './areas';
import { history } from './history';
import type { RouteName, StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();
const SCREEN_OPTIONS = { headerShown: false };
const AREA_SCREENS = AREAS.flatMap(({ screens = {} }) =>
  Object.entries(screens),
) as [RouteName, ComponentType][];
const BACKGROUND = AREAS.flatMap(area => area.background ?? []);
const HAS_PRIMER = AREAS.some(area => area.screens?.PermissionPrimer);

export function RootNavigator(): ReactElement {
  const { name, colors } = useTheme();
  const me = useStoreSelector(state => state.session.me);
  const base = name === 'dark' ? DarkTheme : DefaultTheme;
  const slip = useSlip();
  const styles = useStyles();
  return (
    <View style={styles.ground}>
      <View style={styles.column}>
        <NavigationContainer
          // The key gives each person a fresh history.
          key={me?.id ?? JSON.stringify(slip)}
          linking={history}
          theme={{
            ...base,
            colors: { ...base.colors, background: colors.page },
          }}
          documentTitle={{ enabled: false }}
        >
          {me ? (
            <MeContext value={me}>
              <SignedIn />
            </MeContext>
          ) : (
            <SignedOut slip={slip} />
          )}
        </NavigationContainer>
      </View>
    </View>
  );
}

function SignedOut({ slip }: { slip: Slip | undefined }): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {slip && (
        <Stack.Screen name="Slip" component={SlipScreen} initialParams={slip} />
      )}
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Activation" component={ActivationScreen} />
    </Stack.Navigator>
  );
}

function SignedIn(): ReactElement {
  const primerSeen = useStoreSelector(state => state.preferences.primerSeen);
  useLiveSession();
  return (
    <>
      <Stack.Navigator
        initialRouteName={
          HAS_PRIMER && !primerSeen ? 'PermissionPrimer' : 'Tabs'
        }
        screenOptions={SCREEN_OPTIONS}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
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

const useStyles = makeStyles(({ colors }) => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.widest },
}));
