import { useChecklist, useClosing, useSchemaForm } from '@attendance/client';
import {
  CloseChoices,
  type UnsettledKind,
  type Checklist,
  type ChecklistGroup,
  type MonthState,
} from '@attendance/contract';
import type { Month } from '@attendance/rules';
import { Button, Chip, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CheckField,
  Choice,
  FormDialog,
  Note,
  QueryState,
  Section,
  showDone,
  useBranches,
  useFormat,
  useUrlState,
} from '../../kit';
import { ChecklistItems } from './ChecklistItems';

export function ChecklistSection({ state }: { state: MonthState }): ReactNode {
  const { t } = useTranslation();
  const { month, begun } = state;
  const [closing, setClosing] = useState(false);
  const checklist = useChecklist(month);
  return (
    <Section
      title={t('months.close.checklist')}
      actions={
        <>
          <BranchFilter groups={checklist.data?.unsettled ?? []} />
          <Button
            disabled={!checklist.data || !begun}
            onClick={() => setClosing(true)}
          >
            {t('months.close.action')}
          </Button>
        </>
      }
    >
      <QueryState query={checklist}>
        {data => (
          <>
            {data.running && (
              <Note tone="info">
                {t(begun ? 'months.close.running' : 'months.close.notBegun')}
              </Note>
            )}
            {data.unsettled.length === 0 ? (
              <Note tone="good">{t('months.close.settled')}</Note>
            ) : (
              <Unsettled month={month} groups={data.unsettled} />
            )}
            {closing && (
              <CloseDialog
                state={state}
                checklist={data}
                onClose={() => setClosing(false)}
              />
            )}
          </>
        )}
      </QueryState>
    </Section>
  );
}

const countAt = (
  branchId: string | undefined,
  group: ChecklistGroup,
): number => (branchId ? (group.byBranch[branchId] ?? 0) : group.count);

/** Offers the branches that have something to settle. */
function BranchFilter({ groups }: { groups: ChecklistGroup[] }): ReactNode {
  const { t } = useTranslation();
  const [branchId, setBranch] = useUrlState('branch');
  const options = useBranches().flatMap(({ id, name }) => {
    const count = groups.reduce((sum, group) => sum + countAt(id, group), 0);
    return count > 0 || id === branchId
      ? { value: id, label: `${name} (${count})` }
      : [];
  });
  if (options.length < 2 && !branchId) return null;
  return (
    <Choice
      aria-label={t('common.branch')}
      placeholder={t('office.kit.allBranches')}
      searchable
      clearable
      data={options}
      value={branchId ?? null}
      onChange={setBranch}
    />
  );
}

/** Scans that are yet to count and decisions that are yet to be made can mend days, so they come first. */
const WORKING_ORDER: UnsettledKind[] = [
  'silent_terminals',
  'held_scans',
  'unconfirmed_pins',
  'pending_requests',
  'flagged_punches',
  'doubtful_days',
  'incomplete_days',
  'uncovered_overtime',
  'holiday_work',
];
const placeOf = (kind?: string): number =>
  WORKING_ORDER.findIndex(each => each === kind);

/** One kind at a time. Once it is settled, the next takes its place. */
function Unsettled({
  month,
  groups,
}: {
  month: Month;
  groups: ChecklistGroup[];
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [branchId] = useUrlState('branch');
  const [asked, setKind] = useUrlState('kind');
  const here = groups
    .filter(group => countAt(branchId, group) > 0)
    .sort((a, b) => placeOf(a.kind) - placeOf(b.kind));
  const kind = (
    here.find(group => placeOf(group.kind) >= placeOf(asked)) ?? here[0]
  )?.kind;
  if (!kind) return <Note tone="good">{t('months.close.branchSettled')}</Note>;
  return (
    <>
      <Chip.Group value={kind} onChange={setKind} multiple={false}>
        <Group
          gap={6}
          role="radiogroup"
          aria-label={t('months.close.checklist')}
        >
          {here.map(group => (
            <Chip key={group.kind} value={group.kind} variant="light">
              {t(`months.unsettled.${group.kind}`)}:{' '}
              {format.number(countAt(branchId, group))}
            </Chip>
          ))}
        </Group>
      </Chip.Group>
      <ChecklistItems
        key={`${kind} ${branchId}`}
        {...{ month, kind, branchId }}
      />
    </>
  );
}

interface CloseProps {
  state: MonthState;
  checklist: Checklist;
  onClose(): void;
}

function CloseDialog({ state, checklist, onClose }: CloseProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(CloseChoices, {
    override: false,
    stopClocking: false,
  });
  const { question, needed, close } = useClosing(state, checklist, showDone);
  return (
    <FormDialog
      title={question}
      action={t('months.close.action')}
      form={form}
      onSubmit={close}
      onClose={onClose}
    >
      <Text>{t('months.close.consequence')}</Text>
      {needed.map(confirmation => (
        <CheckField key={confirmation.name} form={form} {...confirmation} />
      ))}
    </FormDialog>
  );
}
