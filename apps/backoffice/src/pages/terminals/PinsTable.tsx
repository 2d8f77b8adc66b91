import {
  PIN_TONES,
  PIN_VIEWS,
  handoverField,
  ownerlessText,
  usePinReview,
  type PinChoice,
  type PinChoices,
  type PinUnderReview,
} from '@attendance/client';
import { Button, Group, SegmentedControl, Stack } from '@mantine/core';
import { useSessionStorage } from '@mantine/hooks';
import { Hash } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateInput,
  EmployeePicker,
  ErrorNote,
  PagedTable,
  PersonCell,
  StatusBadge,
  pointOutHalfTyped,
  showDone,
  useFormat,
  useMe,
  useUrlState,
} from '../../kit';

const NO_CHOICES = {};

export function PinsTable({ terminalId }: { terminalId?: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [asked, setShow] = useUrlState('show');
  const show = PIN_VIEWS.find(view => view === asked) ?? 'open';
  const [choices, setChoices] = useSessionStorage<PinChoices>({
    key: `pin-choices ${useMe().id}`,
    defaultValue: NO_CHOICES,
  });
  const review = usePinReview(
    { terminalId, show },
    choices,
    setChoices,
    showDone,
  );
  return (
    <>
      <Group justify="space-between">
        <SegmentedControl
          aria-label={t('terminals.pins.title')}
          value={show}
          onChange={setShow}
          data={PIN_VIEWS.map(value => ({
            value,
            label: t(`terminals.pins.show.${value}`),
          }))}
        />
        {review.ready > 0 && (
          <Button
            loading={review.saving}
            onClick={() => pointOutHalfTyped(document) || review.save()}
          >
            {t('terminals.pins.confirm', { count: review.ready })}
          </Button>
        )}
      </Group>
      <ErrorNote error={review.error} />
      <PagedTable<PinUnderReview>
        label={t('terminals.pins.title')}
        query={review.query}
        rowKey={pin => pin.key}
        empty={{
          icon: Hash,
          title: t('terminals.pins.empty'),
          hint: t('terminals.pins.emptyHint'),
        }}
        columns={[
          {
            header: t('terminals.pins.pin'),
            cell: pin => (
              <PersonCell
                name={pin.pin}
                details={[pin.name, terminalId ? null : pin.terminalName]}
              />
            ),
          },
          {
            header: t('common.status'),
            cell: ({ shownState }) => (
              <StatusBadge tone={PIN_TONES[shownState]}>
                {t(`terminals.pins.state.${shownState}`)}
              </StatusBadge>
            ),
          },
          {
            header: t('terminals.lastScan'),
            cell: pin => pin.lastScanOn && format.date(pin.lastScanOn),
          },
          {
            header: t('terminals.held.title'),
            align: 'right',
            cell: pin => format.number(pin.heldScans),
          },
          {
            header: t('common.employee'),
            width: 420,
            cell: pin => (
              <OwnerChoice
                pin={pin}
                onChoose={choice => review.choose(pin, choice)}
              />
            ),
          },
        ]}
      />
    </>
  );
}

interface OwnerProps {
  pin: PinUnderReview;
  onChoose(choice?: PinChoice | null): void;
}

function OwnerChoice({ pin, onChoose }: OwnerProps): ReactNode {
  const { t } = useTranslation();
  const { choice } = pin;
  const handover = handoverField(pin);
  const ignored = choice?.employeeId === null;
  return (
    <Stack gap={4}>
      <Group gap="xs" wrap="nowrap">
        <EmployeePicker
          flex={1}
          miw={200}
          aria-label={t('terminals.pins.ownerOf', { pin: pin.pin })}
          placeholder={ownerlessText(pin)}
          clearable={pin.shownState !== 'mapped'}
          clearButtonProps={{ 'aria-label': t('terminals.pins.later') }}
          value={choice?.employeeId}
          onChange={employeeId =>
            onChoose(employeeId ? { employeeId, from: choice?.from } : null)
          }
        />
        <Button
          size="xs"
          variant="default"
          disabled={pin.shownState === 'ignored'}
          onClick={() =>
            onChoose(
              ignored ? undefined : { employeeId: null, from: choice?.from },
            )
          }
        >
          {t(
            ignored && pin.shownState === 'changed'
              ? 'common.cancel'
              : 'terminals.pins.ignore',
          )}
        </Button>
      </Group>
      {choice && handover && (
        <DateInput
          label={handover.label}
          description={handover.hint}
          value={choice.from ?? ''}
          onChange={event =>
            onChoose({ ...choice, from: event.target.value || undefined })
          }
        />
      )}
    </Stack>
  );
}
