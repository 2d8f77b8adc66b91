import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { Input } from '../inputs/Input';
import { Stack } from '../layout/Stack';
import { ErrorBanner } from '../states/Banner';
import { Dialog } from './Dialog';
import type { Question } from './overlays';

export function QuestionDialog({
  question,
}: {
  question: Question;
}): ReactElement {
  const { t } = useTranslation();
  const { label, initial = '', answer } = question;
  const [text, setText] = useState(initial);
  const [tried, setTried] = useState(false);
  const blank = label !== undefined && !question.optional && !text.trim();
  const work = useMutation({
    mutationFn: async (value: string) => question.action?.(value),
    onSuccess: (_, value) => answer(value),
  });

  function submit(): void {
    setTried(true);
    if (!blank) work.mutate(text.trim());
  }

  /** A stray tap beside the dialog must not lose what was typed. */
  function dismiss(): void {
    if (text === initial && !work.isPending) answer(null);
  }

  return (
    <Dialog title={question.title} message={question.message} onClose={dismiss}>
      {label !== undefined && (
        <Input
          label={label}
          value={text}
          onChange={setText}
          error={
            tried && blank
              ? (question.requiredMessage ?? t('shell.required'))
              : undefined
          }
          maxLength={question.maxLength ?? 500}
          multiline
          autoFocus
        />
      )}
      <ErrorBanner error={work.error} />
      <Stack gap={8}>
        <Button
          compact
          label={question.confirmLabel}
          variant={question.danger ? 'danger' : 'primary'}
          busy={work.isPending}
          decides={String(question.id)}
          onPress={submit}
        />
        <Button
          variant="link"
          label={question.cancelLabel ?? t('common.cancel')}
          disabled={work.isPending}
          onPress={() => answer(null)}
        />
      </Stack>
    </Dialog>
  );
}
