import { useWrite } from '@attendance/client';
import {
  employmentCalls,
  faceCalls,
  peopleCalls,
  type ActivationSlip,
  type Employee,
} from '@attendance/contract';
import { Button, Checkbox, Menu } from '@mantine/core';
import { ChevronDown, Pencil } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, showDone, useMe } from '../../kit';
import { EditEmployeeDialog } from './EmployeeDialogs';
import { LeavingDialog } from './LeavingDialog';
import { RehireDialog } from './RehireDialog';
import { SlipsDialog } from './SlipDialogs';

type Action =
  'resetAccess' | 'resetFace' | 'deactivate' | 'reactivate' | 'undoRehire';

export function EmployeeActions({
  employee,
}: {
  employee: Employee;
}): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const [dialog, setDialog] = useState<'edit' | 'leaving' | 'rehire'>();
  const [action, setAction] = useState<Action>();
  const [photoOnly, setPhotoOnly] = useState(false);
  const [slip, setSlip] = useState<ActivationSlip>();
  const params = { id: employee.id };
  const update = useWrite(peopleCalls.update, { onSuccess: () => showDone() });
  const resetFace = useWrite(faceCalls.reset, { onSuccess: () => showDone() });
  const resetAccess = useWrite(peopleCalls.resetAccess, {
    onSuccess: code =>
      setSlip({ ...employee, ...code, employeeId: employee.id }),
  });
  const undoRehire = useWrite(employmentCalls.undoRehire, {
    onSuccess: () => showDone(),
  });
  const perform: Record<Action, () => Promise<unknown>> = {
    undoRehire: () => undoRehire.mutateAsync({ params }),
    resetAccess: () => resetAccess.mutateAsync({ params }),
    resetFace: () => resetFace.mutateAsync({ params, body: { photoOnly } }),
    deactivate: () =>
      update.mutateAsync({ params, body: { status: 'inactive' } }),
    reactivate: () =>
      update.mutateAsync({ params, body: { status: 'active' } }),
  };
  const active = employee.status === 'active';
  const dueBack = employee.returnsOn !== null;
  const colleague = employee.id !== me.id;
  const possible: Record<Action, boolean> = {
    resetAccess: (active || dueBack) && colleague,
    resetFace: active,
    undoRehire:
      dueBack || (employee.earlierPeriods.length > 0 && !employee.left),
    deactivate: active && colleague,
    reactivate: !active && !employee.left,
  };
  const offered = (Object.keys(possible) as Action[]).filter(
    name => possible[name],
  );
  const turn = employee.left && !dueBack ? 'rehire' : 'leaving';
  const close = (): void => setDialog(undefined);
  return (
    <>
      {offered.length > 0 && (
        <Menu position="bottom-end">
          <Menu.Target>
            <Button variant="default" rightSection={<ChevronDown size={16} />}>
              {t('people.employees.account')}
            </Button>
          </Menu.Target>
          <Menu.Dropdown>
            {offered.map(name => (
              <Menu.Item
                key={name}
                c={name === 'deactivate' ? 'red' : undefined}
                onClick={() => setAction(name)}
              >
                {t(`people.employees.${name}`)}
              </Menu.Item>
            ))}
          </Menu.Dropdown>
        </Menu>
      )}
      <Button variant="default" onClick={() => setDialog(turn)}>
        {t(`office.${turn}.title`)}
      </Button>
      <Button
        leftSection={<Pencil size={16} />}
        onClick={() => setDialog('edit')}
      >
        {t('common.edit')}
      </Button>
      {dialog === 'edit' && (
        <EditEmployeeDialog employee={employee} onClose={close} />
      )}
      {dialog === 'leaving' && (
        <LeavingDialog employee={employee} onClose={close} />
      )}
      {dialog === 'rehire' && (
        <RehireDialog employee={employee} onRehired={setSlip} onClose={close} />
      )}
      {action && (
        <ConfirmDialog
          title={t(`people.employees.${action}`)}
          action={t(`people.employees.${action}`)}
          danger={action !== 'reactivate'}
          onConfirm={perform[action]}
          onClose={() => setAction(undefined)}
        >
          {t(`people.employees.${action}Text`, { name: employee.fullName })}
          {action === 'resetFace' && (
            <Checkbox
              mt="md"
              label={t('office.employees.photoOnly')}
              description={t('office.employees.photoOnlyHint')}
              checked={photoOnly}
              onChange={event => setPhotoOnly(event.target.checked)}
            />
          )}
        </ConfirmDialog>
      )}
      {slip && !action && !dialog && (
        <SlipsDialog slips={[slip]} onClose={() => setSlip(undefined)} />
      )}
    </>
  );
}
