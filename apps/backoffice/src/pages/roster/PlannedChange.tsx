import type { LocalDate } from '@attendance/rules';
import { Group, Text } from '@mantine/core';
import { X } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton, useFormat } from '../../kit';

interface Props {
  from: LocalDate;
  what: string;
  onCancel(): Promise<unknown>;
}

/** Something that applies from a later date, with the way to cancel it. */
export function PlannedChange({ from, what, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const date = useFormat().date(from);
  const [asking, setAsking] = useState(false);
  return (
    <Group gap={4} wrap="nowrap">
      <Text size="sm">
        <b>{t('roster.plannedFrom', { date })}:</b> {what}
      </Text>
      <IconButton
        icon={X}
        label={t('roster.cancelPlan', { date })}
        onClick={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          danger
          title={t('roster.cancelPlan', { date })}
          action={t('roster.cancelPlanAction')}
          onConfirm={onCancel}
          onClose={() => setAsking(false)}
        >
          {t('roster.cancelPlanWarning')}
        </ConfirmDialog>
      )}
    </Group>
  );
}
