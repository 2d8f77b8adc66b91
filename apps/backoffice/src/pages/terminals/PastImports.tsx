import { scanDates, usePages, useWrite } from '@attendance/client';
import { terminalCalls, type PastImport } from '@attendance/contract';
import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  PagedTable,
  PersonCell,
  Section,
  showDone,
  useFormat,
} from '../../kit';

interface Props {
  terminalId?: string;
  onUndone?(): void;
}

export function PastImports({ terminalId, onUndone }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [undoing, setUndoing] = useState<PastImport>();
  const imports = usePages(terminalCalls.imports, { query: { terminalId } });
  const undo = useWrite(terminalCalls.undoImport, {
    onSuccess: ({ removed }) => {
      showDone(t('terminals.import.undone', { removed }));
      setUndoing(undefined);
      onUndone?.();
    },
  });
  if (imports.items.length === 0) return null;
  return (
    <Section title={t('terminals.import.past')}>
      <PagedTable<PastImport>
        label={t('terminals.import.past')}
        query={imports}
        rowKey={row => row.importId}
        empty={{ title: t('terminals.import.past') }}
        columns={[
          {
            header: t('terminals.import.file'),
            cell: row => (
              <PersonCell
                name={row.fileName}
                details={[row.terminalName, format.instant(row.at)]}
              />
            ),
          },
          {
            header: t('terminals.import.dates'),
            cell: ({ from, to }) => from && to && scanDates({ from, to }),
          },
          {
            header: t('terminals.import.added'),
            align: 'right',
            cell: row => format.number(row.added),
          },
          {
            header: t('terminals.actions'),
            align: 'right',
            cell: row => (
              <Button
                size="xs"
                variant="default"
                onClick={() => setUndoing(row)}
              >
                {t('terminals.import.undo')}
              </Button>
            ),
          },
        ]}
      />
      {undoing && (
        <ConfirmDialog
          title={t('terminals.import.undoTitle', { file: undoing.fileName })}
          action={t('terminals.import.undo')}
          danger
          onConfirm={() =>
            undo.mutateAsync({ params: { importId: undoing.importId } })
          }
          onClose={() => setUndoing(undefined)}
        >
          {t('terminals.import.undoHint', { terminal: undoing.terminalName })}
        </ConfirmDialog>
      )}
    </Section>
  );
}
