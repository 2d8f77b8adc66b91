import { useState, type ReactElement } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { heightPercentageToDP } from 'react-native-responsive-screen';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToday } from '../../clocking/useToday';
import { QueryState } from '../../components';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { AREAS } from '../../navigation/areas';
import { makeStyles, sizes } from '../../themes/theme';
import { Greeting } from './Greeting';
import { HomeMap } from './HomeMap';
import { HomeTiles } from './HomeTiles';
import { LastPunchCard } from './LastPunchCard';
import { RosterLink } from './RosterLink';
import { ShiftCard } from './ShiftCard';
import { HEADER_HEIGHT, StatusHeader } from './StatusHeader';
import { WeekCard } from './WeekCard';

const PROMPTS = AREAS.flatMap(area => area.homePrompts ?? []);
const CARDS = AREAS.flatMap(area => area.homeCards ?? []);

export function HomeScreen(): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomSpace();
  const refreshControl = usePullToRefresh();
  const [scrolled] = useState(() => new Animated.Value(0));
  return (
    <View style={styles.page}>
      <StatusHeader today={today.data} scrolled={scrolled} />
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          // A browser reports the top for a screen that has just been hidden.
          if (layoutMeasurement.height > 0) scrolled.setValue(contentOffset.y);
        }}
        contentContainerStyle={{ paddingBottom }}
      >
        <HomeMap
          today={today.data}
          height={heightPercentageToDP(35)}
          coveredTop={top + HEADER_HEIGHT}
        />
        <View style={styles.content}>
          <Greeting today={today.data} />
          {PROMPTS.map((Prompt, index) => (
            <Prompt key={index} />
          ))}
          <QueryState query={today}>
            {data => (
              <>
                <ShiftCard today={data} />
                {data.lastPunch && <LastPunchCard punch={data.lastPunch} />}
              </>
            )}
          </QueryState>
          <HomeTiles />
          <WeekCard />
          <RosterLink />
          {CARDS.map((Extra, index) => (
            <Extra key={index} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { gap: sizes.gap, paddingHorizontal: sizes.gutter },
}));
