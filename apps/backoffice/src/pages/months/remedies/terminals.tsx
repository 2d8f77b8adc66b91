import { call } from '@attendance/client';
import {
  MAX_PAGE,
  terminalCalls,
  type ChecklistItem,
  type UnsettledKind,
} from '@attendance/contract';
import { Button } from '@mantine/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import {
  Actions,
  Dialog,
  showDone,
  showFailure,
  useFormat,
} from '../../../kit';
import { HeldScansTable } from '../../terminals/HeldScansTable';
import { ImportPanel } from '../../terminals/ImportPanel';
import { PinsTable } from '../../terminals/PinsTable';

/** Confirms that each PIN is the person's whose number it matches. */
export function ConfirmPins({ items }: { items: ChecklistItem[] }): ReactNode {
  const { t } = useTranslation();
  const number = useFormat().number(items.length);
  const queries = useQueryClient();
  const confirm = useMutation({
    async mutationFn() {
      const left = items.flatMap(({ id, pin, employeeId }) =>
        id && pin ? { terminalId: id, pin, employeeId } : [],
      );
      while (left.length > 0)
        await call(terminalCalls.mapPins, {
          body: { items: left.splice(0, MAX_PAGE) },
        });
      showDone(
        t('months.remedy.done', {
          remedy: t('months.remedy.confirmPins'),
          number,
        }),
      );
    },
    onError: showFailure,
    onSettled: () => queries.invalidateQueries(),
  });
  return (
    <Button
      size="xs"
      variant="default"
      disabled={items.length === 0}
      loading={confirm.isPending}
      onClick={() => confirm.mutate()}
    >
      {t('months.remedy.confirmPins')}
      {items.length > 0 && ` (${number})`}
    </Button>
  );
}

interface Props {
  kind: UnsettledKind;
  terminalId: string;
  onClose(): void;
}

/** The part of a terminal's page that settles one kind of item. */
export function TerminalRemedies({
  kind,
  terminalId,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t(`months.unsettled.${kind}`)} size={1000} onClose={onClose}>
      {kind === 'silent_terminals' ? (
        <ImportPanel terminalId={terminalId} />
      ) : (
        <PinsTable terminalId={terminalId} />
      )}
      {kind === 'held_scans' && <HeldScansTable terminalId={terminalId} />}
      <Actions>
        <Button
          component={Link}
          to={`/terminals/${terminalId}`}
          variant="default"
        >
          {t('months.remedy.openTerminal')}
        </Button>
      </Actions>
    </Dialog>
  );
}
