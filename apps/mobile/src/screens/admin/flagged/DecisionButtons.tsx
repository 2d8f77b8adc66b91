import type { ReviewQueue } from '@attendance/client';
import type { PunchCase, Review } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Stack, prompt, toast } from '../../../components';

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
  const n = punches.length;
  const decide = async (review: Review): Promise<void> =>
    toast(await queue.decide(punches, review));

  function accept(): void {
    decide({ decision: 'accept' }).catch((error: Error) =>
      toast(error.message, 'bad'),
    );
  }

  function askWhy(): void {
    void prompt({
      title: t('fraud.voidTitle', { count: n }),
      message: t('fraud.voidHint'),
      label: t('common.reason'),
      confirmLabel: t('fraud.void'),
      danger: true,
      action: reason => decide({ decision: 'void', reason }),
    });
  }

  return (
    <Stack row>
      <Button
        compact
        variant="danger"
        label={counted ? t('fraud.voidMany', { n }) : t('fraud.void')}
        onPress={askWhy}
        style={styles.half}
      />
      <Button
        compact
        label={counted ? t('fraud.acceptMany', { n }) : t('fraud.accept')}
        busy={queue.busy}
        onPress={accept}
        style={styles.half}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
