import {
  confirmationsFor,
  unsettledText,
  useCloseMonth,
  useLanguage,
  useRead,
  type Confirmation,
} from '@attendance/client';
import {
  monthCalls,
  type CloseChoices,
  type MonthState,
  type UnsettledGroup,
  type UnsettledKind,
} from '@attendance/contract';
import { formatDate, type Month } from '@attendance/rules';
import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  QueryState,
  Row,
  Section,
  Sheet,
  SwitchInput,
  Text,
  toast,
} from '../../../components';
import { useStack, type PlainRoute } from '../../../navigation/routes';

const SETTLED_AT: Partial<Record<UnsettledKind, PlainRoute>> = {
  pending_requests: 'RequestsAdmin',
  flagged_punches: 'FlaggedPunches',
  held_scans: 'Terminals',
  unconfirmed_pins: 'Terminals',
  silent_terminals: 'Terminals',
};

export function ChecklistSection({
  state,
}: {
  state: MonthState;
}): ReactElement {
  const { t } = useTranslation();
  const { month } = state;
  const [closing, setClosing] = useState(false);
  const checklist = useRead(
    monthCalls.checklist,
    { params: { month } },
    { staleTime: 0 },
  );
  return (
    <Section title={t('months.close.checklist')}>
      <QueryState query={checklist}>
        {data => (
          <>
            {data.running && <Banner message={t('months.close.running')} />}
            {data.unsettled.length === 0 && (
              <Banner tone="good" message={t('months.close.settled')} />
            )}
            {data.unsettled.map(group => (
              <UnsettledCard key={group.kind} {...group} />
            ))}
            <Button
              label={t('months.close.action')}
              onPress={() => setClosing(true)}
            />
            {closing && (
              <CloseSheet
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

function UnsettledCard({ kind, count, items }: UnsettledGroup): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const [open, setOpen] = useState(false);
  const route = SETTLED_AT[kind];
  const lines = items.map(unsettledText);
  if (count > items.length)
    lines.push(t('months.close.more', { number: count - items.length }));
  return (
    <Card tone="warn" style={styles.card}>
      <Row
        title={t(`months.unsettled.${kind}`)}
        subtitle={t(`months.ifClosed.${kind}`)}
        value={String(count)}
        onPress={() => setOpen(!open)}
      />
      {open && <Text style={styles.names}>{lines.join('\n')}</Text>}
      {open && route && (
        <Button
          variant="link"
          label={t('months.close.settle')}
          onPress={() => stack.dispatch(CommonActions.navigate(route))}
        />
      )}
    </Card>
  );
}

interface CloseProps {
  month: Month;
  needed: Confirmation[];
  onClose(): void;
}

function CloseSheet({ month, needed, onClose }: CloseProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [body, setBody] = useState<CloseChoices>({});
  const close = useCloseMonth(() => {
    onClose();
    toast(t('months.close.done'));
  });
  return (
    <Sheet
      title={t('months.close.question', {
        month: formatDate(month, 'MMMM YYYY', language),
      })}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={close.error} />
          <Button
            label={t('months.close.action')}
            disabled={needed.some(({ name }) => !body[name])}
            busy={close.isPending}
            onPress={() => close.mutate({ params: { month }, body })}
          />
        </>
      }
    >
      <Text>{t('months.close.consequence')}</Text>
      {needed.map(({ name, label }) => (
        <SwitchInput
          key={name}
          label={label}
          value={body[name] ?? false}
          onChange={on => setBody({ ...body, [name]: on })}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  names: { paddingBottom: 8 },
});
