import {
  unsettledWords,
  useChecklist,
  useClosing,
  useSchemaForm,
  type Desk,
} from '@attendance/client';
import {
  CloseChoices,
  type Checklist,
  type MonthState,
  type UnsettledGroup,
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
} from '../../kit';

const PAGES: Record<Desk, string> = {
  requests: '/approvals',
  flagged: '/flagged',
  terminals: '/terminals',
};

export function ChecklistSection({ state }: { state: MonthState }): ReactNode {
  const { t } = useTranslation();
  const { month } = state;
  const [closing, setClosing] = useState(false);
  const checklist = useChecklist(month);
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

function UnsettledPanel({
  month,
  ...group
}: UnsettledGroup & { month: Month }): ReactNode {
  const { t } = useTranslation();
  const { title, ifClosed, lines, desk } = unsettledWords(group);
  return (
    <Accordion.Item value={group.kind}>
      <Accordion.Control>
        <Group component="span" gap="xs" fw={500}>
          {title}
          <StatusBadge tone="warn">{group.count}</StatusBadge>
        </Group>
        <Text component="span" size="sm" c="dimmed">
          {ifClosed}
        </Text>
      </Accordion.Control>
      <Accordion.Panel>
        <List size="sm" spacing={4} mb="xs" style={{ columnWidth: 280 }}>
          {lines.map(({ text, employeeId }, index) => (
            <List.Item key={index}>
              {employeeId && !desk ? (
                <Anchor
                  component={Link}
                  size="sm"
                  to={`/employees/${employeeId}?tab=attendance&month=${month}`}
                >
                  {text}
                </Anchor>
              ) : (
                text
              )}
            </List.Item>
          ))}
        </List>
        {desk && (
          <Button component={Link} to={PAGES[desk]} size="xs" variant="default">
            {t('months.close.settle')}
          </Button>
        )}
      </Accordion.Panel>
    </Accordion.Item>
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
