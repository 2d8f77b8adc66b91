import type { Today } from '@attendance/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { branchAt } from '../../clocking/punch-plan';
import { BranchMap } from '../../components';
import { Fade } from '../../components/pictures/Fade';
import { useTheme } from '../../themes/theme';

interface Props {
  today: Today | undefined;
  height: number;
  coveredTop: number;
}

/** The branch, and where today's last punch was made. Home never reads the phone's location. */
export function HomeMap({ today, height, coveredTop }: Props): ReactElement {
  const { colors } = useTheme();
  const punch =
    today?.lastPunch?.workDate === today?.workDate ? today?.lastPunch : null;
  const position =
    punch?.lat != null && punch.lng != null
      ? { lat: punch.lat, lng: punch.lng, accuracyM: punch.accuracyM }
      : undefined;
  const branch = today && branchAt(position, today);
  return (
    <View style={{ height, backgroundColor: colors.mapGround }}>
      {branch && (
        <BranchMap
          branch={branch}
          position={position}
          covered={{ top: coveredTop, bottom: 16 }}
          style={styles.map}
        />
      )}
      <Fade edge="top" height={coveredTop + 32} />
      <Fade edge="bottom" height={32} />
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, pointerEvents: 'none' } });
