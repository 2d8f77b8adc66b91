import type { Fix, Geofence } from '@attendance/rules';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { BranchMap, Button } from '../../components';
import { Fade } from '../../components/pictures/Fade';
import { makeStyles, radii, sizes } from '../../themes/theme';

const FADE = 28;

interface Props {
  branch: Geofence | null | undefined;
  position: Fix | undefined;
  locating: boolean;
  onRefresh(): void;
}

export function ClockMap({
  branch,
  position,
  locating,
  onRefresh,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // On a short phone the distance and accuracy must still show under it.
  const minHeight = Math.min(220, useWindowDimensions().height * 0.3);
  return (
    <View style={[styles.frame, { minHeight }]}>
      {branch && (
        <BranchMap
          branch={branch}
          position={position}
          covered={{
            top: FADE / 2,
            bottom: radii.sheet,
            control: sizes.target,
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Fade edge="top" height={FADE} />
      <Button
        compact
        variant="secondary"
        icon={LocateFixed}
        label={t('clock.refresh')}
        busy={locating}
        onPress={onRefresh}
        style={styles.refresh}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.mapGround,
  },
  refresh: {
    alignSelf: 'flex-end',
    marginHorizontal: sizes.gutter,
    marginBottom: radii.sheet + sizes.gap,
    borderColor: colors.barEdge,
    backgroundColor: colors.sheet,
  },
}));
