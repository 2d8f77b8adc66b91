import { useJustAppeared, usePages, useWrite } from '@attendance/client';
import { faceCalls, type FaceToConfirm } from '@attendance/contract';
import { Button, Group } from '@mantine/core';
import { ScanFace } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  PagedTable,
  PersonCell,
  Section,
  showDone,
  showFailure,
} from '../../kit';
import { Photos } from './Photos';

/** Managers' enrolments. It draws nothing while there are none. */
export function FacesToConfirm(): ReactNode {
  const { t } = useTranslation();
  const faces = usePages(faceCalls.toConfirm);
  const confirm = useWrite(faceCalls.confirm);
  const reset = useWrite(faceCalls.reset);
  const [erasing, setErasing] = useState<FaceToConfirm>();
  const unseen = useJustAppeared(faces.items.map(face => face.photoRef).join());
  const disabled = unseen || confirm.isPending;

  function vouchFor({
    employeeId: id,
    employeeName: name,
  }: FaceToConfirm): void {
    confirm
      .mutateAsync({ params: { id } })
      .then(() => showDone(t('fraud.faces.confirmed', { name })), showFailure);
  }

  if (faces.items.length === 0 && !erasing) return null;
  return (
    <Section title={t('fraud.faces.title')} subtitle={t('fraud.faces.hint')}>
      <PagedTable
        label={t('fraud.faces.title')}
        query={faces}
        rowKey={face => face.employeeId}
        maxHeight="360px"
        empty={{ icon: ScanFace, title: t('fraud.empty') }}
        columns={[
          {
            header: t('fraud.photos.enrolledRef'),
            width: 140,
            cell: ({ photoRef: fileRef, employeeName: label }) => (
              <Photos photos={[{ fileRef, label }]} width={100} />
            ),
          },
          {
            header: t('common.employee'),
            cell: face => (
              <PersonCell
                name={face.employeeName}
                details={[t('fraud.faces.by', { name: face.enrolledByName })]}
              />
            ),
          },
          {
            header: t('common.edit'),
            hideHeader: true,
            cell: face => (
              <Group gap="xs" justify="flex-end">
                <Button
                  variant="default"
                  disabled={disabled}
                  onClick={() => setErasing(face)}
                >
                  {t('fraud.faces.reject')}
                </Button>
                <Button disabled={disabled} onClick={() => vouchFor(face)}>
                  {t('fraud.faces.confirm')}
                </Button>
              </Group>
            ),
          },
        ]}
      />
      {erasing && (
        <ConfirmDialog
          title={t('fraud.faces.rejectTitle', { name: erasing.employeeName })}
          action={t('fraud.faces.reject')}
          danger
          onConfirm={() =>
            reset.mutateAsync({ params: { id: erasing.employeeId }, body: {} })
          }
          onClose={() => setErasing(undefined)}
        >
          {t('fraud.faces.rejectHint')}
        </ConfirmDialog>
      )}
    </Section>
  );
}
