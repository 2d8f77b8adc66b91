import { useRead } from '@attendance/client';
import {
  REQUEST_TITLES,
  requestCalls,
  type DayView,
} from '@attendance/contract';
import { formatInstant } from '@attendance/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Dialog, Loading, Text } from '../../components';
import { useStack } from '../../navigation/routes';
import { useSubmitRequest } from '../../requesting/useSubmitRequest';
import { newId } from '../../services/ids';

interface Props {
  day: DayView;
  title: string;
  onClose(): void;
}

export function MissedPunchDialog({
  day,
  title,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const [id] = useState(newId);
  const { date: workDate, firstIn, lastOut } = day;
  const workDay = useRead(requestCalls.workDay, { params: { date: workDate } });
  const submit = useSubmitRequest();
  const shift = workDay.data?.shift;
  // With both punches missing there is no single time to offer.
  const usual = firstIn ? shift?.end : lastOut && shift?.start;

  function sendCorrection(at: string): void {
    const missing = firstIn
      ? { outAt: at, reason: t('requests.forgotten.reasonOut') }
      : { inAt: at, reason: t('requests.forgotten.reasonIn') };
    onClose();
    submit.mutate({
      id,
      title: REQUEST_TITLES.correction,
      file: null,
      fields: { type: 'correction', workDate, ...missing },
    });
  }

  function openForm(): void {
    onClose();
    navigation.navigate('NewRequest', { type: 'correction', workDate });
  }

  return (
    <Dialog
      title={title}
      message={t('requests.forgotten.message')}
      onClose={onClose}
    >
      {workDay.isLoading ? (
        <Loading />
      ) : (
        <>
          {usual ? (
            <Choice
              action={t(
                firstIn
                  ? 'requests.forgotten.leftOnTime'
                  : 'requests.forgotten.cameOnTime',
              )}
              result={t('requests.forgotten.sends', {
                time: formatInstant(usual, day.timeZone, 'HH:mm z'),
              })}
              onPress={() => sendCorrection(usual)}
            />
          ) : null}
          <Choice
            action={t('requests.forgotten.otherTime')}
            result={t('requests.forgotten.otherTimeResult')}
            onPress={openForm}
          />
          <Choice
            action={t('requests.forgotten.later')}
            result={t('requests.forgotten.laterResult')}
            onPress={onClose}
          />
        </>
      )}
    </Dialog>
  );
}

/** An action over its consequence. */
function Choice({
  action,
  result,
  onPress,
}: {
  action: string;
  result: string;
  onPress(): void;
}): ReactElement {
  return (
    <Card onPress={onPress}>
      <Text variant="label" color="good">
        {action}
      </Text>
      <Text variant="caption" color="muted">
        {result}
      </Text>
    </Card>
  );
}
