import { useJustAppeared } from '@attendance/client';
import { Button, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Actions, Dialog } from './Dialog';

interface QuestionProps {
  text: string;
  onAnswer(yes: boolean): void;
}

function Question({ text, onAnswer }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t('roster.question.title')} onClose={() => onAnswer(false)}>
      <Text style={{ whiteSpace: 'pre-line' }}>{text}</Text>
      <Actions>
        <Button variant="default" onClick={() => onAnswer(false)}>
          {t('common.back')}
        </Button>
        <Button disabled={useJustAppeared(text)} onClick={() => onAnswer(true)}>
          {t('roster.question.proceed')}
        </Button>
      </Actions>
    </Dialog>
  );
}

/** A last question before something is saved: the dialog to show, and the way to ask. */
export function useQuestion(): [ReactNode, (text: string) => Promise<boolean>] {
  const [open, setOpen] = useState<QuestionProps>();
  const ask = (text: string): Promise<boolean> =>
    new Promise<boolean>(onAnswer => setOpen({ text, onAnswer })).finally(() =>
      setOpen(undefined),
    );
  return [open && <Question {...open} />, ask];
}
