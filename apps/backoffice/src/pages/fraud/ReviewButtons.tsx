import {
  reviewChoices,
  useJustAppeared,
  useReviewing,
  type Reviewing,
} from '@attendance/client';
import type { Punch } from '@attendance/contract';
import type { ReviewStep } from '@attendance/rules';
import { Button, type ButtonProps } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonDialog, showDone, showFailure } from '../../kit';

interface Props {
  punches: Punch[];
  reviewing: Reviewing;
  /** For a selection, whose size goes on the buttons. */
  counted?: boolean;
  hotkeys?: boolean;
  size?: ButtonProps['size'];
}

/** Accept, void and undo, as far as each would change the punches. */
export function DecisionButtons({
  punches,
  reviewing,
  counted,
  hotkeys,
  size,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [voiding, setVoiding] = useState<Punch[]>();
  const choices = reviewChoices(punches, counted);
  // Whoever ticked a selection has seen it.
  const unseen =
    useJustAppeared(`${punches[0]?.id} ${punches[0]?.status}`) && !counted;
  const disabled = unseen || reviewing.busy;

  function take(step: ReviewStep): void {
    if (step === 'void') setVoiding(punches);
    else reviewing.decide(punches, step).then(showDone, showFailure);
  }
  const onKey = (step: ReviewStep) => (event: KeyboardEvent) => {
    const offered = choices.some(choice => choice.step === step);
    if (offered && !disabled && !event.repeat) take(step);
  };
  useHotkeys(
    hotkeys && !voiding
      ? [
          ['a', onKey('accept')],
          ['v', onKey('void')],
        ]
      : [],
  );

  return (
    <>
      {choices.map(({ step, label }) => (
        <Button
          key={step}
          size={size}
          variant={step === 'accept' ? undefined : 'default'}
          disabled={disabled}
          onClick={() => take(step)}
        >
          {label}
        </Button>
      ))}
      {voiding && (
        <ReasonDialog
          title={t('fraud.voidTitle', { count: voiding.length })}
          action={t('fraud.void')}
          danger
          onConfirm={reason =>
            reviewing.decide(voiding, 'void', reason).then(showDone)
          }
          onClose={() => setVoiding(undefined)}
        >
          {t('fraud.voidHint')}
        </ReasonDialog>
      )}
    </>
  );
}

/** For one punch outside the queue. */
export function ReviewButtons({ punch }: { punch: Punch }): ReactNode {
  return (
    <DecisionButtons punches={[punch]} reviewing={useReviewing()} size="xs" />
  );
}
