import { useRead, useWrite } from '@attendance/client';
import { faceCalls, peopleCalls, type Employee } from '@attendance/contract';
import Camera from 'lucide-react-native/icons/camera';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanFace from 'lucide-react-native/icons/scan-face';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Row, Section, confirm, type Glyph } from '../../../components';
import { useDates } from '../../../hooks/useDates';
import { useMe } from '../../../hooks/useMe';
import { ActivationDialog } from './ActivationDialog';

/** What HR does to an account at once, apart from saving the form. */
export function AccountRows({
  employee,
}: {
  employee: Employee;
}): ReactElement {
  const { t } = useTranslation();
  const dates = useDates();
  const params = { id: employee.id };
  const named = { name: employee.fullName };
  const face = useRead(faceCalls.readFor, { params }).data?.state;
  const update = useWrite(peopleCalls.update);
  const resetAccess = useWrite(peopleCalls.resetAccess);
  const resetFace = useWrite(faceCalls.reset);

  const colleague = useMe().id !== employee.id;

  if (employee.returnsOn) {
    const date = dates.date(employee.returnsOn);
    return (
      <Banner tone="warn" message={t('people.employees.returnsOn', { date })} />
    );
  }
  if (employee.left)
    return (
      <Banner tone="warn" message={t('people.employees.leftHint', named)} />
    );
  return (
    <Section title={t('people.employees.account')} gap={0}>
      {employee.status === 'inactive' ? (
        <ActionRow
          icon={UserCheck}
          title={t('people.employees.reactivate')}
          subtitle={t('people.employees.inactive')}
          message={t('people.employees.reactivateText', named)}
          action={() =>
            update.mutateAsync({ params, body: { status: 'active' } })
          }
        />
      ) : (
        <>
          {colleague && (
            <ActionRow
              icon={KeyRound}
              title={t('people.employees.resetAccess')}
              subtitle={
                employee.activated
                  ? undefined
                  : t('people.employees.notActivated')
              }
              message={t('people.employees.resetAccessText', named)}
              action={() => resetAccess.mutateAsync({ params })}
            />
          )}
          <ActionRow
            icon={ScanFace}
            title={t('people.employees.resetFace')}
            subtitle={face && t(`people.face.${face}`)}
            message={t('people.employees.resetFaceText', named)}
            action={() => resetFace.mutateAsync({ params })}
          />
          {face !== 'photo_only' && (
            <ActionRow
              icon={Camera}
              title={t('people.face.allowPhotoOnly')}
              message={t('people.face.allowPhotoOnlyText', named)}
              action={() =>
                resetFace.mutateAsync({ params, body: { photoOnly: true } })
              }
            />
          )}
          {colleague && (
            <ActionRow
              danger
              icon={UserX}
              title={t('people.employees.deactivate')}
              message={t('people.employees.deactivateText', named)}
              action={() =>
                update.mutateAsync({ params, body: { status: 'inactive' } })
              }
            />
          )}
        </>
      )}
      {resetAccess.data && (
        <ActivationDialog
          employee={employee}
          activation={resetAccess.data}
          onClose={resetAccess.reset}
        />
      )}
    </Section>
  );
}

interface ActionProps {
  icon: Glyph;
  title: string;
  subtitle?: string;
  /** What will happen, shown before it does. */
  message: string;
  danger?: boolean;
  action(): Promise<unknown>;
}

function ActionRow({ icon, subtitle, ...question }: ActionProps): ReactElement {
  const { title, danger } = question;
  return (
    <Row
      icon={icon}
      title={title}
      subtitle={subtitle}
      color={danger ? 'bad' : undefined}
      onPress={() => confirm({ ...question, confirmLabel: title })}
    />
  );
}
