import {
  call,
  useFill,
  useRead,
  useSchemaForm,
  useShifts,
  useWrite,
} from '@attendance/client';
import {
  RotationChange,
  rosterCalls,
  type ListedEmployee,
  type SavedRotation,
} from '@attendance/contract';
import { addDays } from '@attendance/rules';
import { SimpleGrid } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { Repeat, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  DataTable,
  DateField,
  FormDialog,
  IconButton,
  PersonCell,
  QueryState,
  StatusBadge,
  TextField,
  changedValues,
  useFormat,
} from '../../kit';
import { CrewPickers } from './CrewPickers';
import { idsOf, showOutcome } from './fill-dialogs';

const WARNING_DAYS = 14;

function RotationEditor({
  rotation,
  onClose,
}: {
  rotation: SavedRotation;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const tomorrow = addDays(useFormat().today, 1);
  const { id, name, to } = rotation;
  const form = useSchemaForm(RotationChange, {
    name,
    to,
    from: tomorrow,
    crews: rotation.crews.map(idsOf),
  });
  const crews = useWatch({ control: form.control, name: 'crews' }) ?? [];
  const [known, setKnown] = useState<ListedEmployee[]>(rotation.crews.flat());
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed.slice(0, 200), 200);
  const query = {
    search,
    from: tomorrow,
    to: addDays(tomorrow, 61),
    limit: 50,
  };
  const people = [
    ...known,
    ...(useRead(rosterCalls.people, { query }, { keepLast: true }).data
      ?.items ?? []),
  ];
  const fill = useFill<RotationChange>(
    (values, query, options) =>
      call(
        rosterCalls.updateRotation,
        {
          params: { id },
          query,
          body: { ...changedValues(form, values), from: values.from },
        },
        options,
      ),
    showOutcome,
  );
  return (
    <FormDialog title={name} size="lg" form={form} {...fill} onClose={onClose}>
      <TextField form={form} name="name" label={t('common.name')} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <DateField
          form={form}
          name="to"
          label={t('roster.filledTo')}
          description={t('roster.filledToHint')}
        />
        <DateField form={form} name="from" label={t('roster.changesFrom')} />
      </SimpleGrid>
      <CrewPickers
        crews={crews}
        people={people}
        onSearch={setTyped}
        onChange={next => {
          setKnown(people);
          form.setValue('crews', next, { shouldDirty: true });
        }}
      />
    </FormDialog>
  );
}

export function RotationsTab(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shifts = useShifts();
  const rotations = useRead(rosterCalls.rotations);
  const remove = useWrite(rosterCalls.deleteRotation);
  const [editing, edit] = useState<SavedRotation>();
  const [deleting, setDeleting] = useState<SavedRotation>();
  const cycleOf = ({ steps }: SavedRotation): string =>
    steps
      .map(
        ({ shiftId, days }) =>
          `${days}× ${shifts.find(({ id }) => id === shiftId)?.name ?? t('roster.dayOff')}`,
      )
      .join(', ');
  return (
    <>
      <QueryState query={rotations}>
        {({ items }) => (
          <DataTable
            label={t('roster.rotations')}
            rows={items}
            rowKey={rotation => rotation.id}
            onOpen={rotation => edit(rotation)}
            empty={{
              icon: Repeat,
              title: t('roster.noRotations'),
              hint: t('roster.noRotationsHint'),
            }}
            columns={[
              {
                header: t('common.name'),
                cell: rotation => (
                  <PersonCell
                    name={rotation.name}
                    details={[cycleOf(rotation)]}
                  />
                ),
              },
              {
                header: t('roster.filledTo'),
                cell: ({ to }) => (
                  <>
                    {format.date(to)}{' '}
                    {to < addDays(format.today, WARNING_DAYS) && (
                      <StatusBadge tone="warn">
                        {t(
                          to < format.today
                            ? 'roster.ended'
                            : 'roster.endsSoon',
                        )}
                      </StatusBadge>
                    )}
                  </>
                ),
              },
              {
                header: t('roster.crews'),
                cell: ({ crews }) => crews.map(crew => crew.length).join('+'),
              },
              {
                header: t('common.delete'),
                hideHeader: true,
                align: 'right',
                cell: rotation => (
                  <IconButton
                    icon={Trash2}
                    label={t('roster.deleteNamed', { name: rotation.name })}
                    onClick={() => setDeleting(rotation)}
                  />
                ),
              },
            ]}
          />
        )}
      </QueryState>
      {editing && (
        <RotationEditor rotation={editing} onClose={() => edit(undefined)} />
      )}
      {deleting && (
        <ConfirmDialog
          danger
          title={t('roster.deleteNamed', { name: deleting.name })}
          action={t('common.delete')}
          onConfirm={() => remove.mutateAsync({ params: { id: deleting.id } })}
          onClose={() => setDeleting(undefined)}
        >
          {t('roster.deleteRotationWarning')}
        </ConfirmDialog>
      )}
    </>
  );
}
