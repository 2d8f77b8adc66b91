import { periodText } from '@attendance/client';
import {
  DateText,
  type ListedEmployee,
  type RosterCell,
} from '@attendance/contract';
import { addDays, isoWeekday } from '@attendance/rules';
import { Box, Button, Group, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Page,
  PageTabs,
  Toolbar,
  useFormat,
  useMe,
  useUrlState,
} from '../../kit';
import { DayDialog } from './DayDialog';
import { AssignDialog, CopyWeekDialog, LendDialog } from './fill-dialogs';
import { HolidayWarning } from './HolidayWarning';
import { PeopleFilters, usePeopleFilter } from './PeopleFilters';
import { RosterGrid } from './RosterGrid';
import { RotationDialog } from './RotationDialog';
import { RotationsTab } from './RotationsTab';
import { SheetMenu } from './SheetMenu';
import { Stepper } from './Stepper';
import { useSelection } from './useSelection';

const FILLS = {
  assign: AssignDialog,
  copyWeek: CopyWeekDialog,
  rotation: RotationDialog,
  lend: LendDialog,
};
type Fill = keyof typeof FILLS;

const useScreen = (query: string): boolean =>
  useMediaQuery(query, undefined, { getInitialValueInEffect: false });

function WeeksTab(): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormat();
  const narrow = useScreen('(max-width: 47.99em)');
  const fitsTwoWeeks = useScreen('(min-width: 77em)');
  const [chosenFrom, setFrom] = useUrlState('from');
  const from =
    DateText.safeParse(chosenFrom).data ??
    addDays(today, 1 - isoWeekday(today));
  const range = { from, to: addDays(from, fitsTwoWeeks ? 13 : 6) };
  const view = { ...usePeopleFilter(), ...range };
  const selection = useSelection(view);
  const number = selection.people.length;
  const [fill, setFill] = useState<Fill>();
  const [opened, open] = useState<{
    person: ListedEmployee;
    cell: RosterCell;
  }>();
  const FillDialog = fill && FILLS[fill];
  const size = narrow ? 'xs' : 'sm';
  return (
    <>
      {useMe().role === 'hr' && <HolidayWarning date={range.to} />}
      <Group justify="space-between" gap="xs">
        <Stepper unit="Week" onStep={step => setFrom(addDays(from, 7 * step))}>
          {periodText(range)}
        </Stepper>
        <Box
          ml={narrow ? 0 : 'auto'}
          w={narrow ? '100%' : undefined}
          style={{ order: narrow ? 1 : 0 }}
        >
          <Toolbar>
            <PeopleFilters />
          </Toolbar>
        </Box>
        <SheetMenu view={view} narrow={narrow} />
      </Group>
      <Group gap={narrow ? 6 : 'xs'}>
        <Button
          size={size}
          variant="default"
          loading={selection.loading}
          onClick={number ? selection.clear : selection.selectAll}
        >
          {t(number ? 'roster.selectNone' : 'roster.selectAll')}
        </Button>
        {(Object.keys(FILLS) as Fill[]).map(name => (
          <Button
            key={name}
            size={size}
            variant={name === 'assign' ? 'filled' : 'default'}
            disabled={number === 0}
            onClick={() => setFill(name)}
          >
            {t(`roster.${name}`)}
          </Button>
        ))}
        <Text size={size} c="dimmed" aria-live="polite">
          {number > 0 && t('roster.selected', { number })}
        </Text>
      </Group>
      <RosterGrid
        view={view}
        narrow={narrow}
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
      {opened && <DayDialog {...opened} onClose={() => open(undefined)} />}
    </>
  );
}

export default function RosterPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('roster.title')} subtitle={t('roster.gridHint')}>
      <PageTabs
        tabs={[
          { id: 'weeks', label: t('roster.weeks'), content: <WeeksTab /> },
          {
            id: 'rotations',
            label: t('roster.rotations'),
            content: <RotationsTab />,
          },
        ]}
      />
    </Page>
  );
}
