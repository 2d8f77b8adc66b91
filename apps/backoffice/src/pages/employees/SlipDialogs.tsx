import { useSchemaForm, useWrite } from '@attendance/client';
import {
  SlipOrder,
  setupCalls,
  type ActivationSlip,
} from '@attendance/contract';
import { Button, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { Printer } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { createPortal, flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import {
  Actions,
  BranchField,
  Dialog,
  EmptyState,
  FormDialog,
  Note,
} from '../../kit';
import { Slip } from './Slip';
import classes from './slips.module.css';

const SLIPS_ON_SCREEN = 3;

interface IssueProps {
  branchId: string | undefined;
  onIssued(slips: ActivationSlip[]): void;
  onClose(): void;
}

export function IssueSlipsDialog({
  branchId,
  onIssued,
  onClose,
}: IssueProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(SlipOrder, { branchId });
  const issue = useWrite(setupCalls.issueSlips, {
    onSuccess: ({ items }) => onIssued(items),
  });
  return (
    <FormDialog
      title={t('office.slips.title')}
      action={t('office.slips.issue')}
      form={form}
      onSubmit={body => issue.mutateAsync({ body })}
      onClose={onClose}
    >
      <Text>{t('office.slips.intro')}</Text>
      <BranchField
        form={form}
        name="branchId"
        label={t('common.branch')}
        placeholder={t('office.kit.allBranches')}
        clearable
      />
      <Note tone="warn">{t('office.slips.replaces')}</Note>
    </FormDialog>
  );
}

export function SlipsDialog({
  slips,
  onClose,
}: {
  slips: ActivationSlip[];
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  // Thousands of slips are drawn only once they are wanted on paper.
  const [printing, setPrinting] = useState(false);
  useWindowEvent('beforeprint', () => flushSync(() => setPrinting(true)));
  const draw = (slip: ActivationSlip): ReactNode => (
    <Slip key={slip.employeeId} slip={slip} />
  );
  if (slips.length === 0) {
    return (
      <Dialog title={t('office.slips.title')} onClose={onClose}>
        <EmptyState title={t('office.slips.none')} />
      </Dialog>
    );
  }
  return (
    <Dialog title={t('office.slips.title')} size="lg" onClose={onClose}>
      <Note tone="info">{t('office.slips.once')}</Note>
      {slips.slice(0, SLIPS_ON_SCREEN).map(draw)}
      {slips.length > SLIPS_ON_SCREEN && (
        <Text c="dimmed" ta="center">
          {t('office.slips.more', { more: slips.length - SLIPS_ON_SCREEN })}
        </Text>
      )}
      <Actions>
        <Button variant="default" onClick={onClose}>
          {t('office.setup.done')}
        </Button>
        <Button
          leftSection={<Printer size={16} />}
          onClick={() => window.print()}
        >
          {t('office.slips.print')}
        </Button>
      </Actions>
      {printing &&
        createPortal(
          <div className={`print-only ${classes.sheet}`}>
            {slips.map(draw)}
          </div>,
          document.body,
        )}
    </Dialog>
  );
}
