import { useNewId, usePages, useWrite } from '@attendance/client';
import {
  documentCalls,
  type Employee,
  type EmployeeDocument,
} from '@attendance/contract';
import { Anchor } from '@mantine/core';
import { FileText, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  ErrorNote,
  FileDrop,
  IconButton,
  PagedTable,
  fileUrl,
  showDone,
  useFormat,
} from '../../kit';

export function DocumentsPanel({
  employee,
}: {
  employee: Employee;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const employeeId = employee.id;
  const [progress, setProgress] = useState(0);
  const [doomed, setDoomed] = useState<EmployeeDocument>();
  const documents = usePages(documentCalls.list, { query: { employeeId } });
  const upload = useWrite(documentCalls.upload, {
    onProgress: setProgress,
    onSuccess: () => showDone(),
  });
  const visit = useNewId();
  // The same file, dropped again after an answer was lost, is stored once.
  const idOf = ({ name, size, lastModified }: File): string =>
    [visit, size, lastModified, name.replace(/\W/g, '').slice(-40)].join('-');
  const remove = useWrite(documentCalls.remove);
  return (
    <>
      <PagedTable
        label={t('people.profile.documents')}
        query={documents}
        rowKey={document => document.id}
        empty={{ icon: FileText, title: t('people.documents.empty') }}
        columns={[
          {
            header: t('people.documents.name'),
            cell: ({ name, fileRef }) => (
              <Anchor href={fileUrl(fileRef)} target="_blank">
                {name}
              </Anchor>
            ),
          },
          {
            header: t('office.employees.size'),
            cell: ({ sizeBytes }) =>
              `${format.number(Math.ceil(sizeBytes / 1024))} KB`,
          },
          {
            header: t('common.date'),
            cell: ({ uploadedAt }) =>
              format.instant(uploadedAt, employee.timeZone),
          },
          {
            header: t('common.delete'),
            hideHeader: true,
            align: 'right',
            cell: document => (
              <IconButton
                icon={Trash2}
                danger
                label={`${t('common.delete')} ${document.name}`}
                onClick={() => setDoomed(document)}
              />
            ),
          },
        ]}
      />
      <ErrorNote error={upload.error} />
      <FileDrop
        hint={t('office.employees.documentHint')}
        accept="image/jpeg,image/png,image/webp,application/pdf"
        busy={upload.isPending}
        progress={progress}
        onFile={file =>
          upload.mutate({
            body: { id: idOf(file), employeeId },
            files: { file },
          })
        }
      />
      {doomed && (
        <ConfirmDialog
          title={t('people.documents.deleteTitle', { name: doomed.name })}
          action={t('common.delete')}
          danger
          onConfirm={() => remove.mutateAsync({ params: { id: doomed.id } })}
          onClose={() => setDoomed(undefined)}
        >
          {t('office.employees.documentErased')}
        </ConfirmDialog>
      )}
    </>
  );
}
