import {
  unsettledWords,
  useChecklist,
  useClosing,
  type Desk,
} from '@attendance/client';
import type {
  Checklist,
  CloseChoices,
  MonthState,
  UnsettledGroup,
} from '@attendance/contract';
import { CommonActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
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
  BottomSheet,
  SwitchInput,
  Text,
  toast,
} from '../../../components';
import { useStack, type PlainRoute } from '../../../navigation/routes';

const ROUTES: Record<Desk, PlainRoute> = {
  requests: 'RequestsAdmin',
  flagged: 'FlaggedPunches',
  terminals: 'Terminals',
};

export function ChecklistSection({
  state,
}: {
  state: MonthState;
}): ReactElement {
  const { t } = useTranslation();
  const [closing, setClosing] = useState(false);
  const checklist = useChecklist(state.month);
  return (
    <Section title={t('months.close.checklist')}>
      <QueryState query={checklist}>
        {data => (
          <>
            {data.running && (
              <Banner
                message={t(
                  state.begun
                    ? 'months.close.running'
                    : 'months.close.notBegun',
                )}
              />
            )}
            {data.unsettled.length === 0 && (
              <Banner tone="good" message={t('months.close.settled')} />
            )}
            {data.unsettled.map(group => (
              <UnsettledCard key={group.kind} {...group} />
            ))}
            <Button
              label={t('months.close.action')}
              disabled={!state.begun}
              onPress={() => setClosing(true)}
            />
            {closing && (
              <CloseSheet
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

function UnsettledCard(group: UnsettledGroup): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const [open, setOpen] = useState(false);
  const { title, ifClosed, lines, desk } = unsettledWords(group);
  return (
    <Card tone="warn" style={styles.card}>
      <Row
        title={title}
        subtitle={ifClosed}
        count={group.count}
        onPress={() => setOpen(!open)}
      />
      {open && <Text style={styles.names}>{lines.join('\n')}</Text>}
      {open && desk && (
        <Button
          variant="link"
          label={t('months.close.settle')}
          onPress={() => stack.dispatch(CommonActions.navigate(ROUTES[desk]))}
        />
      )}
    </Card>
  );
}

interface CloseProps {
  state: MonthState;
  checklist: Checklist;
  onClose(): void;
}

function CloseSheet({ state, checklist, onClose }: CloseProps): ReactElement {
  const { t } = useTranslation();
  const [body, setBody] = useState<CloseChoices>({});
  const { question, needed, close } = useClosing(state, checklist, toast);
  const closing = useMutation({ mutationFn: close, onSuccess: onClose });
  return (
    <BottomSheet
      title={question}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={closing.error} />
          <Button
            label={t('months.close.action')}
            disabled={needed.some(({ name }) => !body[name])}
            busy={closing.isPending}
            onPress={() => closing.mutate(body)}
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
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  names: { paddingBottom: 8 },
});
