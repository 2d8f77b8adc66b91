import {
  confirmationsFor,
  unsettledText,
  useCloseMonth,
  useRead,
  useSchemaForm,
  type Confirmation,
} from '@attendance/client';
import {
  CloseChoices,
  monthCalls,
  type MonthState,
  type UnsettledGroup,
  type UnsettledKind,
} from '@attendance/contract';
import type { Month } from '@attendance/rules';
import { Accordion, Anchor, Button, Group, List, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import {
  CheckField,
  FormDialog,
  Note,
  QueryState,
  Section,
  StatusBadge,
  showDone,
  useFormat,
} from '../../kit';

const SETTLED_AT: Partial<Record<UnsettledKind, string>> = {
  pending_requests: '/approvals',
  flagged_punches: '/flagged',
  held_scans: '/terminals',
  unconfirmed_pins: '/terminals',
  silent_terminals: '/terminals',
};

export function ChecklistSection({ state }: { state: MonthState }): ReactNode {
  const { t } = useTranslation();
  const { month } = state;
  const [closing, setClosing] = useState(false);
  const checklist = useRead(
    monthCalls.checklist,
    { params: { month } },
    { staleTime: 0 },
  );
  return (
    <Section
      title={t('months.close.checklist')}
      actions={
        <Button disabled={!checklist.data} onClick={() => setClosing(true)}>
          {t('months.close.action')}
        </Button>
      }
    >
      <QueryState query={checklist}>
        {data => (
          <>
            {data.running && (
              <Note tone="info">{t('months.close.running')}</Note>
            )}
            {data.unsettled.length === 0 ? (
              <Note tone="good">{t('months.close.settled')}</Note>
            ) : (
              <Accordion multiple>
                {data.unsettled.map(group => (
                  <UnsettledPanel key={group.kind} month={month} {...group} />
                ))}
              </Accordion>
            )}
            {closing && (
              <CloseDialog
                month={month}
                needed={confirmationsFor(state, data)}
                onClose={() => setClosing(false)}
              />
            )}
          </>
        )}
      </QueryState>
    </Section>
  );
}

function UnsettledPanel({
  month,
  kind,
  count,
  items,
}: UnsettledGroup & { month: Month }): ReactNode {
  const { t } = useTranslation();
  const page = SETTLED_AT[kind];
  return (
    <Accordion.Item value={kind}>
      <Accordion.Control>
        <Group component="span" gap="xs" fw={500}>
          {t(`months.unsettled.${kind}`)}
          <StatusBadge tone="warn">{count}</StatusBadge>
        </Group>
        <Text component="span" size="sm" c="dimmed">
          {t(`months.ifClosed.${kind}`)}
        </Text>
      </Accordion.Control>
      <Accordion.Panel>
        <List size="sm" spacing={4} mb="xs" style={{ columnWidth: 280 }}>
          {items.map((item, index) => (
            <List.Item key={index}>
              {item.employeeId && !page ? (
                <Anchor
                  component={Link}
                  size="sm"
                  to={`/employees/${item.employeeId}?tab=attendance&month=${month}`}
                >
                  {unsettledText(item)}
                </Anchor>
              ) : (
                unsettledText(item)
              )}
            </List.Item>
          ))}
          {count > items.length && (
            <List.Item>
              {t('months.close.more', { number: count - items.length })}
            </List.Item>
          )}
        </List>
        {page && (
          <Button component={Link} to={page} size="xs" variant="default">
            {t('months.close.settle')}
          </Button>
        )}
      </Accordion.Panel>
    </Accordion.Item>
  );
}

interface CloseProps {
  month: Month;
  needed: Confirmation[];
  onClose(): void;
}

function CloseDialog({ month, needed, onClose }: CloseProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useSchemaForm(CloseChoices, {
    override: false,
    stopClocking: false,
  });
  const close = useCloseMonth(() => showDone(t('months.close.done')));
  return (
    <FormDialog
      title={t('months.close.question', { month: format.month(month) })}
      action={t('months.close.action')}
      form={form}
      onSubmit={body => close.mutateAsync({ params: { month }, body })}
      onClose={onClose}
    >
      <Text>{t('months.close.consequence')}</Text>
      {needed.map(confirmation => (
        <CheckField key={confirmation.name} form={form} {...confirmation} />
      ))}
    </FormDialog>
  );
}
