import { periodText } from '@attendance/client';
import {
  DateText,
  type ListedEmployee,
  type RosterCell,
} from '@attendance/contract';
import { addDays, isoWeekday } from '@attendance/rules';
import { Button, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, Toolbar, useFormat, useUrlState } from '../../kit';
import { AssignDialog, CopyWeekDialog, DayAssignDialog } from './fill-dialogs';
import { HolidayWarning } from './HolidayWarning';
import { PeopleFilters } from './PeopleFilters';
import { RosterGrid } from './RosterGrid';
import { RotationDialog } from './RotationDialog';
import { Stepper } from './Stepper';
import { useSelection } from './useSelection';

const DAYS_SHOWN = 14;
const FILLS = {
  copyWeek: CopyWeekDialog,
  rotation: RotationDialog,
  assign: AssignDialog,
};
type Fill = keyof typeof FILLS;

export default function RosterPage(): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormat();
  const [chosenFrom, setFrom] = useUrlState('from');
  const from =
    DateText.safeParse(chosenFrom).data ??
    addDays(today, 1 - isoWeekday(today));
  const range = { from, to: addDays(from, DAYS_SHOWN - 1) };
  const selection = useSelection(range);
  const number = selection.people.length;
  const [fill, setFill] = useState<Fill>();
  const [opened, open] = useState<{
    person: ListedEmployee;
    cell: RosterCell;
  }>();
  const FillDialog = fill && FILLS[fill];
  return (
    <Page
      title={t('roster.title')}
      subtitle={t('roster.gridHint')}
      actions={
        <Stepper unit="Week" onStep={step => setFrom(addDays(from, 7 * step))}>
          {periodText(range)}
        </Stepper>
      }
    >
      <HolidayWarning date={range.to} />
      <Group justify="space-between" gap="xs">
        <Toolbar>
          <PeopleFilters />
          <Button
            variant="default"
            loading={selection.loading}
            onClick={number ? selection.clear : selection.selectAll}
          >
            {t(number ? 'roster.selectNone' : 'roster.selectAll')}
          </Button>
          <Text size="sm" c="dimmed" my="auto" aria-live="polite">
            {number > 0 && t('roster.selected', { number })}
          </Text>
        </Toolbar>
        <Group gap="xs">
          {(Object.keys(FILLS) as Fill[]).map(name => (
            <Button
              key={name}
              variant={name === 'assign' ? 'filled' : 'default'}
              disabled={number === 0}
              onClick={() => setFill(name)}
            >
              {t(`roster.${name}`)}
            </Button>
          ))}
        </Group>
      </Group>
      <RosterGrid
        range={range}
        selection={selection}
        onOpen={(person, cell) => open({ person, cell })}
      />
      {FillDialog && (
        <FillDialog
          people={selection.people}
          range={range}
          onClose={() => setFill(undefined)}
        />
      )}
      {opened && (
        <DayAssignDialog {...opened} onClose={() => open(undefined)} />
      )}
    </Page>
  );
}
