import {
  useLanguage,
  useNewId,
  usePages,
  useSchemaForm,
  useWrite,
} from '@attendance/client';
import {
  DeputyFields,
  approvalCalls,
  describeDates,
  type Deputy,
} from '@attendance/contract';
import { dateAt } from '@attendance/rules';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DateField,
  IconButton,
  PagedList,
  PickerField,
  Row,
  confirm,
} from '../../components';
import { useMe } from '../../hooks/useMe';
import { deviceNow } from '../../services/device';
import { FormSheet } from '../../components/modals/FormSheet';
import { Pair } from '../../components/layout/Pair';
import { useApproverOptions } from './approver-options';

export function DeputyList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [naming, setNaming] = useState(false);
  return (
    <>
      <PagedList
        query={usePages(approvalCalls.deputies)}
        gap={0}
        header={
          <>
            {header}
            <Button
              compact
              variant="secondary"
              label={t('requests.deputies.name')}
              onPress={() => setNaming(true)}
            />
          </>
        }
        empty={{
          icon: UserRoundCheck,
          tone: 'neutral',
          title: t('requests.deputies.empty'),
          message: t('requests.deputies.emptyHint'),
        }}
        renderItem={deputy => <DeputyRow deputy={deputy} />}
      />
      {naming && <DeputySheet onClose={() => setNaming(false)} />}
    </>
  );
}

function DeputyRow({ deputy }: { deputy: Deputy }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const remove = useWrite(approvalCalls.removeDeputy);
  const name = deputy.deputyName;
  const title = t('requests.chain.onBehalf', {
    name,
    other: deputy.approverName,
  });
  const askToRemove = (): Promise<boolean> =>
    confirm({
      title: t('requests.deputies.removeQuestion'),
      message: title,
      confirmLabel: t('requests.deputies.removeAction'),
      danger: true,
      action: () => remove.mutateAsync({ params: { id: deputy.id } }),
    });
  return (
    <Row
      icon={UserRoundCheck}
      title={title}
      subtitle={describeDates(deputy, language)}
      trailing={
        <IconButton
          icon={Trash}
          color="muted"
          label={t('requests.deputies.remove', { name })}
          onPress={askToRemove}
        />
      }
    />
  );
}

function DeputySheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const today = dateAt(deviceNow(), me.timeZone);
  const form = useSchemaForm(DeputyFields, {
    id: useNewId(),
    approverId: me.role === 'hr' ? '' : me.id,
    from: today,
    to: today,
  });
  const name = useWrite(approvalCalls.nameDeputy);
  const { control } = form;
  return (
    <FormSheet
      title={t('requests.deputies.name')}
      form={form}
      onSubmit={body => name.mutateAsync({ body })}
      onClose={onClose}
    >
      {me.role === 'hr' && (
        <PickerField
          control={control}
          name="approverId"
          label={t('requests.deputies.approver')}
          source={useApproverOptions}
        />
      )}
      <PickerField
        control={control}
        name="deputyId"
        label={t('requests.deputies.deputy')}
        source={useApproverOptions}
      />
      <Pair>
        <DateField
          control={control}
          name="from"
          label={t('requests.deputies.from')}
          min={today}
        />
        <DateField
          control={control}
          name="to"
          label={t('requests.deputies.to')}
          min={today}
        />
      </Pair>
    </FormSheet>
  );
}
