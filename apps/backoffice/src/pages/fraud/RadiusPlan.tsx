import type { Place } from '@attendance/client';
import { distanceM } from '@attendance/rules';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

const REACH = 66;
const GREEN = 'var(--mantine-color-green-light-color)';
const ORANGE = 'var(--mantine-color-orange-light-color)';

/** The punch against its branch's radius, to scale and with north up. */
export function RadiusPlan({ branch, position, sentence }: Place): ReactNode {
  const distance = distanceM(branch, position);
  const scale = REACH / Math.max(branch.radiusM, distance);
  const bearing = Math.atan2(
    position.lng - branch.lng,
    position.lat - branch.lat,
  );
  const x = Math.sin(bearing) * distance * scale;
  const y = -Math.cos(bearing) * distance * scale;
  const colour = distance <= branch.radiusM ? GREEN : ORANGE;
  return (
    <div>
      <svg
        aria-hidden
        viewBox="-240 -80 480 160"
        width="100%"
        height={160}
        style={{ background: 'var(--tile)', borderRadius: 10 }}
      >
        <circle
          r={Math.max(branch.radiusM * scale, 8)}
          fill={GREEN}
          fillOpacity={0.15}
          stroke={GREEN}
        />
        <circle
          cx={x}
          cy={y}
          r={position.accuracyM * scale}
          fill={colour}
          fillOpacity={0.2}
        />
        <line x2={x} y2={y} stroke="currentColor" strokeDasharray="2 4" />
        <rect x={-4} y={-4} width={8} height={8} rx={2} fill="currentColor" />
        <circle
          cx={x}
          cy={y}
          r={6}
          fill={colour}
          stroke="var(--tile)"
          strokeWidth={2}
        />
      </svg>
      <Text size="sm" c="dimmed">
        {sentence}
      </Text>
    </div>
  );
}
