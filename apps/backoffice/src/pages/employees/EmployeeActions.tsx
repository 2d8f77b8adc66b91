import { useWrite } from '@attendance/client';
import {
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
import { SlipsDialog } from './SlipDialogs';

type Action = 'resetAccess' | 'resetFace' | 'deactivate' | 'reactivate';

export function EmployeeActions({
  employee,
}: {
  employee: Employee;
}): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const [editing, setEditing] = useState(false);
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
  const perform: Record<Action, () => Promise<unknown>> = {
    resetAccess: () => resetAccess.mutateAsync({ params }),
    resetFace: () => resetFace.mutateAsync({ params, body: { photoOnly } }),
    deactivate: () =>
      update.mutateAsync({ params, body: { status: 'inactive' } }),
    reactivate: () =>
      update.mutateAsync({ params, body: { status: 'active' } }),
  };
  // Resetting one's own access would end the session before the code could be read.
  const whileActive: Action[] =
    employee.id === me.id
      ? ['resetFace']
      : ['resetAccess', 'resetFace', 'deactivate'];
  const offered: Action[] =
    employee.status === 'active' ? whileActive : ['reactivate'];
  return (
    <>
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
      <Button
        leftSection={<Pencil size={16} />}
        onClick={() => setEditing(true)}
      >
        {t('common.edit')}
      </Button>
      {editing && (
        <EditEmployeeDialog
          employee={employee}
          onClose={() => setEditing(false)}
        />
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
      {slip && !action && (
        <SlipsDialog slips={[slip]} onClose={() => setSlip(undefined)} />
      )}
    </>
  );
}
