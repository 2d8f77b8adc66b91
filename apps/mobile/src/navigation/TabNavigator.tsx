import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentProps, ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, useWindowDimensions } from 'react-native';
import { CurvedBottomBar } from 'react-native-curved-bottom-bar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '../components';
import { InTabContext } from '../hooks/useBottomSpace';
import { HomeScreen } from '../screens/home/HomeScreen';
import { makeStyles, radii, sizes, useTheme } from '../themes/theme';
import { AREAS } from './areas';
import { MainAction } from './clocking-routes';
import type { ScreenProps, TabName } from './routes';

// Its types, written for an older React Navigation, make every prop required.
const Navigator = CurvedBottomBar.Navigator as ComponentType<
  Partial<ComponentProps<typeof CurvedBottomBar.Navigator>>
>;

const ICONS = {
  Home: House,
  Requests: FileText,
  Summary: ChartColumn,
  Profile: UserRound,
};

const SCREENS = (Object.keys(ICONS) as TabName[]).map((name, index) => (
  <CurvedBottomBar.Screen
    key={name}
    name={name}
    position={index < 2 ? 'LEFT' : 'RIGHT'}
    component={
      AREAS.find(area => area.tabs?.[name])?.tabs?.[name] ?? HomeScreen
    }
  />
));

export function TabNavigator({
  navigation,
}: ScreenProps<'Tabs'>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width, sizes.widest);
  return (
    <InTabContext value>
      <Navigator
        // The bar reads its width once, and its outline's sides belong off the screen.
        key={width}
        width={width + 2}
        height={sizes.tabBar}
        circleWidth={60}
        bgColor={colors.bar}
        borderColor={colors.barEdge}
        borderWidth={1}
        // Filled, so that scraps of the page do not show in the dip around the disc.
        style={{ bottom, backgroundColor: colors.page }}
        initialRouteName="Home"
        screenOptions={{ headerShown: false }}
        renderCircle={() => <MainAction />}
        tabBar={({
          routeName,
          selectedTab,
        }: {
          routeName: TabName;
          selectedTab: TabName;
        }) => (
          <TabButton
            name={routeName}
            selected={routeName === selectedTab}
            onPress={() => navigation.navigate('Tabs', { screen: routeName })}
          />
        )}
      >
        {SCREENS}
      </Navigator>
      <View style={[styles.underBar, { height: bottom + 1 }]} />
    </InTabContext>
  );
}

interface TabProps {
  name: TabName;
  selected: boolean;
  onPress(): void;
}

function TabButton({ name, selected, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = selected ? 'good' : 'muted';
  return (
    <Touchable
      {...{
        [Platform.OS === 'web' ? 'aria-current' : 'aria-selected']: selected,
      }}
      onPress={onPress}
      radius={radii.card}
      style={styles.tab}
    >
      <Icon icon={ICONS[name]} color={color} />
      <Text
        color={color}
        weight="medium"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {t(`shell.tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tab: {
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 12, lineHeight: 16 },
  underBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.bar,
  },
}));
