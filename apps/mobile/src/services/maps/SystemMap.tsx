import { distanceM, pointNorthOf, type Point } from '@attendance/rules';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, type LatLng } from 'react-native-maps';
import type { NativeMapProps } from './types';

const MARGIN = 1.3;
const MAX_SPAN_DEGREES = 90;

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

/** The pin and the branch's radius, to look at only. */
export function SystemMap({
  branch,
  fix,
  accent,
  dark,
  label,
  style,
}: NativeMapProps): JSX.Element {
  const reachM = Math.max(branch.radiusM, fix ? distanceM(fix, branch) : 0);
  const span = Math.min(
    pointNorthOf(branch, 2 * MARGIN * reachM).lat - branch.lat,
    MAX_SPAN_DEGREES,
  );
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={label}
      style={[styles.frame, style]}
    >
      <MapView
        region={{
          ...toLatLng(branch),
          latitudeDelta: span,
          longitudeDelta: span,
        }}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          center={toLatLng(branch)}
          radius={branch.radiusM}
          strokeColor={accent}
          strokeWidth={2}
          fillColor={`${accent}33`}
        />
        {fix && <Marker coordinate={toLatLng(fix)} pinColor={accent} />}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, pointerEvents: 'none' },
});
