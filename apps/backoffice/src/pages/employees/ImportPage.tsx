import { call, useWrite } from '@attendance/client';
import { CellRemark, importCalls } from '@attendance/contract';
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
import { ImportPreview, RemarkTable } from './ImportTables';

export default function ImportPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [file, setFile] = useState<File>();
  const [progress, setProgress] = useState(0);
  const send = useWrite(importCalls.employees, { onProgress: setProgress });
  const { data: outcome, error } = send;
  const errors = CellRemark.array().safeParse(error?.refusal.errors).data;

  function start(chosen: File, preview: boolean): void {
    setFile(chosen);
    setProgress(0);
    send.mutate({ query: { preview }, files: { file: chosen } });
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
      {!outcome && (
        <FileDrop
          hint={t('office.import.drop')}
          accept=".xlsx,.xls,.csv,.tsv,.txt"
          busy={send.isPending}
          progress={progress}
          onFile={chosen => start(chosen, true)}
        />
      )}
      <ErrorNote error={error} />
      {errors && (
        <RemarkTable label={t('office.import.problems')} remarks={errors} />
      )}
      {file && outcome?.preview && (
        <Section
          title={file.name}
          subtitle={
            <Text inherit role="status">
              {t('office.import.previewCounts', {
                created: format.number(outcome.created),
                updated: format.number(outcome.updated),
              })}
            </Text>
          }
          actions={
            <>
              <Button variant="default" onClick={() => send.reset()}>
                {t('office.import.otherFile')}
              </Button>
              <Button onClick={() => start(file, false)}>
                {t('office.import.save')}
              </Button>
            </>
          }
        >
          <ImportPreview outcome={outcome} />
        </Section>
      )}
      {outcome?.preview === false && <ImportDone outcome={outcome} />}
    </Page>
  );
}
