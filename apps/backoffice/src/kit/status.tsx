import type { DayStatus } from '@attendance/rules';
import { Alert, Badge } from '@mantine/core';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export const TONE_COLOURS = {
  good: 'green',
  warn: 'orange',
  bad: 'red',
  info: 'blue',
  muted: 'gray',
} as const;
export type Tone = keyof typeof TONE_COLOURS;

export const DAY_TONES: Record<DayStatus, Tone> = {
  present: 'good',
  working: 'good',
  review: 'warn',
  incomplete: 'bad',
  absent: 'bad',
  leave: 'info',
  off: 'muted',
  holiday: 'muted',
  upcoming: 'muted',
};

interface Props {
  tone: Tone;
  children: ReactNode;
}

/** A colour never stands without its word. */
export function StatusBadge({ tone, children }: Props): ReactNode {
  return (
    <Badge
      color={TONE_COLOURS[tone]}
      variant="light"
      radius={4}
      tt="none"
      fw={500}
      fz="xs"
      h={22}
      px={8}
      lts={0}
      miw="max-content"
    >
      {children}
    </Badge>
  );
}

export function DayBadge({ status }: { status: DayStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusBadge tone={DAY_TONES[status]}>
      {t(`common.dayStatus.${status}`)}
    </StatusBadge>
  );
}

const NOTE_ICONS = {
  good: CircleCheck,
  warn: TriangleAlert,
  bad: CircleAlert,
  info: Info,
  muted: Info,
};

/** A sentence or two that must not be missed. */
export function Note({
  tone,
  title,
  children,
}: Props & { title?: string }): ReactNode {
  const Icon = NOTE_ICONS[tone];
  return (
    <Alert
      color={TONE_COLOURS[tone]}
      icon={<Icon size={20} />}
      title={title}
      py="sm"
    >
      {children}
    </Alert>
  );
}
