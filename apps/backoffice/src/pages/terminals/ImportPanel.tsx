import { useTerminals, useWrite } from '@attendance/client';
import { terminalCalls, type DateOrder } from '@attendance/contract';
import { Button } from '@mantine/core';
import { FileUp } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Actions,
  Choice,
  EmptyState,
  ErrorNote,
  FileDrop,
  Note,
  QueryState,
  Section,
  useUrlState,
} from '../../kit';
import { ImportPreview } from './ImportPreview';
import { PastImports } from './PastImports';

/** A file has no serial number of its own, so HR says which terminal it is from. */
export function ImportAnywhere(): ReactNode {
  const { t } = useTranslation();
  const terminals = useTerminals();
  const [id, setId] = useUrlState('terminal');
  return (
    <QueryState query={terminals}>
      {() =>
        terminals.items.length === 0 ? (
          <EmptyState
            title={t('terminals.empty')}
            hint={t('terminals.emptyHint')}
          />
        ) : (
          <>
            <Choice
              label={t('terminals.import.pick')}
              searchable
              maw={420}
              value={id ?? null}
              onChange={value => setId(value)}
              data={terminals.items
                .filter(({ kind }) => kind !== 'kiosk')
                .map(terminal => ({
                  value: terminal.id,
                  label: `${terminal.name} (${terminal.branchName})`,
                }))}
            />
            {id ? (
              <ImportPanel key={id} terminalId={id} />
            ) : (
              <>
                <EmptyState
                  icon={FileUp}
                  title={t('terminals.import.pickFirst')}
                  hint={t('terminals.import.hint')}
                />
                <PastImports />
              </>
            )}
          </>
        )
      }
    </QueryState>
  );
}

export function ImportPanel({
  terminalId: id,
}: {
  terminalId: string;
}): ReactNode {
  const { t } = useTranslation();
  const [progress, onProgress] = useState(0);
  const [chosen, setChosen] = useState<{ file: File; dateOrder?: DateOrder }>();
  const preview = useWrite(terminalCalls.import, { onProgress });
  const save = useWrite(terminalCalls.import, {
    onSuccess: () => preview.reset(),
  });

  function look(file: File, dateOrder?: DateOrder): void {
    setChosen({ file, dateOrder });
    save.reset();
    preview.mutate({
      params: { id },
      query: { preview: true, dateOrder },
      files: { file },
    });
  }

  if (!chosen || !preview.data) {
    return (
      <>
        {save.data && (
          <Note tone="good">
            {t('terminals.import.done', {
              added: save.data.added,
              duplicates: save.data.duplicates,
              held: save.data.held,
            })}
          </Note>
        )}
        <ErrorNote error={preview.error} />
        <FileDrop
          hint={t('terminals.import.hint')}
          onFile={look}
          busy={preview.isPending}
          progress={progress}
        />
        <PastImports terminalId={id} onUndone={save.reset} />
      </>
    );
  }
  const { file, dateOrder } = chosen;
  return (
    <Section title={file.name} subtitle={t('terminals.import.preview')}>
      <ImportPreview
        terminalId={id}
        result={preview.data}
        onDateOrder={order => look(file, order)}
      />
      <ErrorNote error={save.error} />
      <Actions>
        <Button
          variant="default"
          disabled={save.isPending}
          onClick={() => preview.reset()}
        >
          {t('common.cancel')}
        </Button>
        <Button
          loading={save.isPending}
          onClick={() =>
            save.mutate({
              params: { id },
              query: { dateOrder },
              files: { file },
            })
          }
        >
          {t('terminals.import.save', { count: preview.data.added })}
        </Button>
      </Actions>
    </Section>
  );
}
