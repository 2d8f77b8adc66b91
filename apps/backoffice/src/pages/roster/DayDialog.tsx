import {
  USUAL_SCHEDULE,
  sendAssignment,
  shiftHours,
  useFill,
  useJustAppeared,
  useShifts,
} from '@attendance/client';
import {
  DAY_OFF,
  type ListedEmployee,
  type ListedShift,
  type RosterCell,
} from '@attendance/contract';
import { hoursOn } from '@attendance/rules';
import { Button, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, ErrorNote, Note, useFormat, useQuestion } from '../../kit';
import { showOutcome } from './fill-dialogs';
import { cellText } from './RosterGrid';
import { ShiftName } from './ShiftName';

interface Props {
  person: ListedEmployee;
  cell: RosterCell;
  onClose(): void;
}

/** One person's date, which one press changes. */
export function DayDialog({ person, cell, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { date, holiday } = cell;
  const shifts = useShifts();
  const fill = useFill(sendAssignment, showOutcome);
  const [questionDialog, ask] = useQuestion();
  const tooSoon = useJustAppeared(date);
  const save = useMutation({
    async mutationFn(shift: string) {
      const values = { employeeIds: [person.employeeId], dates: [date], shift };
      const question = await fill.question(values);
      if (question && !(await ask(question))) return;
      await fill.onSubmit(values);
      onClose();
    },
  });
  const current = cell.assigned ? (cell.shiftId ?? DAY_OFF) : USUAL_SCHEDULE;
  const hoursOf = (shift: ListedShift): string =>
    shiftHours(
      hoursOn(shift.planned.findLast(plan => plan.from <= date) ?? shift, date),
    );

  const choice = (
    value: string,
    label: ReactNode,
    hours?: string,
  ): ReactNode => (
    <Button
      key={value}
      size="md"
      radius="md"
      justify="space-between"
      variant={value === current ? 'light' : 'default'}
      rightSection={
        <Text span size="xs">
          {hours}
        </Text>
      }
      loading={save.isPending && save.variables === value}
      aria-disabled={tooSoon || save.isPending}
      onClick={() => tooSoon || save.isPending || save.mutate(value)}
    >
      {label}
    </Button>
  );

  return (
    <Dialog
      title={`${person.fullName}, ${useFormat().date(date, 'ddd D MMM')}`}
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        {cellText(
          cell,
          shifts.find(shift => shift.id === cell.shiftId),
        )}
      </Text>
      {holiday && (
        <Note tone="info">{t('roster.holidayWork', { holiday })}</Note>
      )}
      {cell.fixed ? (
        <Note tone="info">{t('roster.hrOnly')}</Note>
      ) : (
        <Stack gap={6}>
          {shifts
            .filter(shift => shift.active)
            .map(shift =>
              choice(shift.id, <ShiftName shift={shift} />, hoursOf(shift)),
            )}
          {choice(DAY_OFF, t('roster.dayOff'))}
          {cell.assigned && choice(USUAL_SCHEDULE, t('roster.usual'))}
        </Stack>
      )}
      <ErrorNote error={save.error} />
      {questionDialog}
    </Dialog>
  );
}
