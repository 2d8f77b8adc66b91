import { useLanguage } from '@attendance/client';
import { distanceM } from '@attendance/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { formatDistance } from '../../i18n/format';
import { NativeMap } from '../../services/maps';
import { useTheme } from '../../themes/theme';
import { DrawnMap, type MapScene } from './DrawnMap';

interface Props extends MapScene {
  /** It needs a height, or `flex`. */
  style: StyleProp<ViewStyle>;
}

/** A branch's radius, and a pin that is green inside it and amber outside. */
export function BranchMap({ style, ...scene }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, colors } = useTheme();
  const [size, setSize] = useState<LayoutRectangle>();
  const { branch, position } = scene;
  const distance = distanceM(position ?? branch, branch);
  const label = t(position ? 'shell.map.withPin' : 'shell.map.alone', {
    radius: formatDistance(branch.radiusM, language),
    distance: formatDistance(distance, language),
  });
  return (
    <View
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.frame, { backgroundColor: colors.mapGround }, style]}
    >
      {NativeMap ? (
        <NativeMap
          branch={branch}
          fix={
            position
              ? { at: 0, ...position, accuracyM: position.accuracyM ?? 0 }
              : null
          }
          accent={colors.accent}
          dark={name === 'dark'}
          label={label}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View
          accessible
          role="img"
          aria-label={label}
          style={StyleSheet.absoluteFill}
        >
          {size?.width ? (
            <DrawnMap
              {...scene}
              width={size.width}
              height={size.height}
              inside={distance <= branch.radiusM}
            />
          ) : null}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
