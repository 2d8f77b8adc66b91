import { reviewChoices, type ReviewQueue } from '@attendance/client';
import type { PunchCase } from '@attendance/contract';
import type { ReviewStep } from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Stack, prompt, toast } from '../../../components';

const VARIANTS = {
  undo: 'secondary',
  void: 'danger',
  accept: undefined,
} as const;

interface Props {
  queue: ReviewQueue;
  punches: PunchCase[];
  /** Puts the number of punches on the buttons. */
  counted?: boolean;
}

export function DecisionButtons({
  queue,
  punches,
  counted,
}: Props): ReactElement {
  const { t } = useTranslation();
  const decide = async (step: ReviewStep, reason?: string): Promise<void> =>
    toast(await queue.decide(punches, step, reason));

  function take(step: ReviewStep): void {
    if (step !== 'void') {
      decide(step).catch((error: Error) => toast(error.message, 'bad'));
      return;
    }
    void prompt({
      title: t('fraud.voidTitle', { count: punches.length }),
      message: t('fraud.voidHint'),
      label: t('common.reason'),
      confirmLabel: t('fraud.void'),
      danger: true,
      action: reason => decide('void', reason),
    });
  }

  return (
    <Stack row>
      {reviewChoices(punches, counted).map(({ step, label }) => (
        <Button
          key={step}
          compact
          variant={VARIANTS[step]}
          label={label}
          decides={punches.map(({ id, status }) => id + status).join()}
          disabled={queue.busy}
          onPress={() => take(step)}
          style={styles.half}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
