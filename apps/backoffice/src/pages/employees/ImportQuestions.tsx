import {
  DateText,
  ImportField,
  type ImportColumn,
  type ImportFaults,
} from '@attendance/contract';
import { Button, Group, SimpleGrid, Text } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchPicker, Choice, DateInput } from '../../kit';
import { BranchDialog } from '../company/BranchDialog';

/** What HR has said about a file, beyond what is in it. */
export interface Answers {
  branchId?: string;
  joinDate?: string;
  /** By column. A blank leaves it out. */
  columns?: Record<number, ImportField | ''>;
}

interface Props {
  needs: ImportFaults['needs'];
  columns: ImportColumn[];
  answers: Answers;
  onAnswer(answers: Answers): void;
}

/** Adds them without leaving the preview. A branch needs its position, so none is made from its name alone. */
export function UnknownBranches({
  names,
  onAdded,
}: {
  names: string[];
  onAdded(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [adding, setAdding] = useState<string>();
  if (names.length === 0) return null;
  return (
    <Group gap="xs">
      <Text size="sm">{t('office.import.unknownBranches')}</Text>
      {names.map(name => (
        <Button
          key={name}
          variant="default"
          size="xs"
          leftSection={<Plus size={14} />}
          onClick={() => setAdding(name)}
        >
          {t('office.import.addBranch', { name })}
        </Button>
      ))}
      {adding && (
        <BranchDialog
          name={adding}
          onClose={() => {
            setAdding(undefined);
            onAdded();
          }}
        />
      )}
    </Group>
  );
}

export function ImportQuestions({
  needs,
  columns,
  answers,
  onAnswer,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [joinDate, setJoinDate] = useState(answers.joinDate ?? '');
  const [mapping, setMapping] = useState(
    !columns.some(({ field }) => field === 'fullName'),
  );
  // A date is whole several times while it is being typed.
  const answerDate = useDebouncedCallback(
    (typed: string) =>
      onAnswer({ ...answers, joinDate: DateText.safeParse(typed).data }),
    500,
  );
  const asks = (need: Props['needs'][number]): boolean =>
    needs.includes(need) || need in answers;

  function answerColumn(index: number, field: ImportField | ''): void {
    const others = Object.entries(answers.columns ?? {}).filter(
      ([, other]) => !field || other !== field,
    );
    onAnswer({
      ...answers,
      columns: { ...Object.fromEntries(others), [index]: field },
    });
  }

  return (
    <>
      {(asks('branchId') || asks('joinDate')) && (
        <SimpleGrid cols={{ base: 1, sm: 2 }}>
          {asks('branchId') && (
            <BranchPicker
              required
              label={t('office.import.branchId')}
              value={answers.branchId}
              onChange={id =>
                onAnswer({ ...answers, branchId: id ?? undefined })
              }
            />
          )}
          {asks('joinDate') && (
            <DateInput
              required
              label={t('office.import.joinDate')}
              value={joinDate}
              onChange={({ target }) => {
                setJoinDate(target.value);
                answerDate(target.value);
              }}
            />
          )}
        </SimpleGrid>
      )}
      {mapping ? (
        <SimpleGrid
          cols={{ base: 2, sm: 4, lg: 6 }}
          role="group"
          aria-label={t('office.import.columns')}
        >
          {columns.map(({ index, heading, field }) => (
            <Choice
              key={index}
              clearable
              label={heading}
              placeholder={t('office.import.notImported')}
              data={ImportField.options.map(value => ({
                value,
                label: t(`people.field.${value}`),
              }))}
              value={field}
              onChange={value =>
                answerColumn(index, ImportField.safeParse(value).data ?? '')
              }
            />
          ))}
        </SimpleGrid>
      ) : (
        <Button
          variant="default"
          size="xs"
          w="fit-content"
          onClick={() => setMapping(true)}
        >
          {t('office.import.showColumns')}
        </Button>
      )}
    </>
  );
}
