import { useTerminalForm } from '@attendance/client';
import type { TerminalFields } from '@attendance/contract';
import { TERMINAL_BRANDS } from '@attendance/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import {
  BranchField,
  CheckField,
  DateField,
  FormDialog,
  SelectField,
  TextField,
  showDone,
} from '../../kit';

interface Props {
  /** The terminal to change. Without it, one is added. */
  id?: string;
  draft: Partial<TerminalFields>;
  onClose(): void;
}

export function TerminalDialog({ id, draft, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { form, changesBranch, save } = useTerminalForm(id, draft, saved =>
    id ? showDone() : navigate(`/terminals/${saved.id}`),
  );
  const isKiosk = draft.kind === 'kiosk';
  const adding = isKiosk ? 'terminals.kiosk.add' : 'terminals.add';
  return (
    <FormDialog
      title={t(id ? 'terminals.edit' : adding)}
      form={form}
      onSubmit={save.mutateAsync}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        data-autofocus
      />
      <BranchField form={form} name="branchId" label={t('common.branch')} />
      {changesBranch && (
        <DateField
          form={form}
          name="from"
          label={t('terminals.movedOn')}
          description={t('terminals.movedOnHint')}
        />
      )}
      {!isKiosk && (
        <>
          <SelectField
            form={form}
            name="kind"
            label={t('terminals.kindLabel')}
            data={TERMINAL_BRANDS.map(value => ({
              value,
              label: t(`terminals.kind.${value}`),
            }))}
          />
          <TextField
            form={form}
            name="serial"
            label={t('terminals.serial')}
            description={t('terminals.serialHint')}
          />
          <DateField
            form={form}
            name="startsOn"
            label={t('terminals.startsOn')}
            description={t('terminals.startsOnHint')}
          />
        </>
      )}
      {id && (
        <CheckField
          form={form}
          name="active"
          label={t('terminals.active')}
          description={t('terminals.activeHint')}
        />
      )}
    </FormDialog>
  );
}
