import { call, useWrite } from '@attendance/client';
import {
  ImportFaults,
  importCalls,
  type EmployeeImport,
} from '@attendance/contract';
import { Button, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DownloadButton,
  ErrorNote,
  FileDrop,
  Page,
  Section,
  useFormat,
} from '../../kit';
import { ImportDone } from './ImportDone';
import {
  ImportQuestions,
  UnknownBranches,
  type Answers,
} from './ImportQuestions';
import { ImportPreview, RemarkTable } from './ImportTables';

/** A file with what the server last said of it, which stays on show while it is asked again. */
interface Reading {
  file: File;
  answers: Answers;
  outcome?: EmployeeImport;
  faults?: ImportFaults;
}

export default function ImportPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [reading, setReading] = useState<Reading>();
  const [progress, setProgress] = useState(0);
  const send = useWrite(importCalls.employees, { onProgress: setProgress });
  const { outcome, faults } = reading ?? {};
  const waiting = Boolean(faults?.needs.length);

  function read(file: File, answers: Answers, preview = true): void {
    const columns =
      Object.entries(answers.columns ?? {})
        .map(choice => choice.join(':'))
        .join() || undefined;
    setProgress(0);
    send.mutate(
      { query: { ...answers, columns, preview }, files: { file } },
      {
        onSuccess: result => setReading({ file, answers, outcome: result }),
        onError({ refusal }) {
          const found = ImportFaults.safeParse(refusal).data;
          if (found) setReading({ file, answers, faults: found });
        },
      },
    );
  }

  function startOver(): void {
    send.reset();
    setReading(undefined);
  }

  return (
    <Page
      title={t('office.import.title')}
      subtitle={t('office.import.intro')}
      back={{ to: '/employees', label: t('people.employees.title') }}
      actions={
        <DownloadButton
          fileName={t('office.import.templateName')}
          load={() => call(importCalls.template)}
        >
          {t('office.import.template')}
        </DownloadButton>
      }
    >
      {!outcome && !waiting && (
        <FileDrop
          hint={t('office.import.drop')}
          accept=".xlsx,.xls,.csv,.tsv,.txt"
          busy={send.isPending}
          progress={progress}
          onFile={file => {
            startOver();
            read(file, {});
          }}
        />
      )}
      {!(waiting && send.error?.status === 422) && (
        <ErrorNote error={send.error} />
      )}
      {reading && outcome?.preview !== false && (
        <Section
          title={reading.file.name}
          subtitle={
            <Text inherit role="status">
              {waiting && t('office.import.questions')}
              {outcome &&
                t('office.import.previewCounts', {
                  created: format.number(outcome.created),
                  updated: format.number(outcome.updated),
                })}
            </Text>
          }
          actions={
            <>
              <Button variant="default" onClick={startOver}>
                {t('office.import.otherFile')}
              </Button>
              <Button
                disabled={!outcome}
                loading={send.isPending}
                onClick={() => read(reading.file, reading.answers, false)}
              >
                {t('office.import.save')}
              </Button>
            </>
          }
        >
          <UnknownBranches
            names={(outcome ?? faults)?.unknownBranches ?? []}
            onAdded={() => read(reading.file, reading.answers)}
          />
          <ImportQuestions
            needs={faults?.needs ?? []}
            columns={(outcome ?? faults)?.columns ?? []}
            answers={reading.answers}
            onAnswer={answers => {
              setReading({ ...reading, answers });
              read(reading.file, answers);
            }}
          />
          {faults && (
            <RemarkTable
              label={t('office.import.problems')}
              remarks={faults.errors}
            />
          )}
          {outcome && <ImportPreview outcome={outcome} />}
        </Section>
      )}
      {outcome?.preview === false && <ImportDone outcome={outcome} />}
    </Page>
  );
}
