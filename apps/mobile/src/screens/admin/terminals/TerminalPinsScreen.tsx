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
import Hash from 'lucide-react-native/icons/hash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Chip,
  DateInput,
  ErrorBanner,
  FilterChips,
  Page,
  PagedList,
  PickerSheet,
  Row,
  Stack,
  toast,
  type ListQuery,
  type Option,
} from '../../../components';
import { useEmployeeOptions } from '../../../hooks/option-sources';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import type { ScreenProps } from '../../../navigation/routes';

const NOBODY = 'nobody';
const LATER = 'later';

function choiceOf({ value, label }: Option, from?: string): PinChoice | null {
  if (value === LATER) return null;
  return value === NOBODY
    ? { employeeId: null, from }
    : { employeeId: value, fullName: label, from };
}

function useOwnerOptions(search: string): ListQuery<Option> {
  const { t } = useTranslation();
  const people = useEmployeeOptions(search);
  const nobody = { value: NOBODY, label: t('terminals.pins.nobody') };
  const later = { value: LATER, label: t('terminals.pins.later') };
  return search
    ? people
    : { ...people, items: [later, nobody, ...people.items] };
}

export function TerminalPinsScreen({
  route,
}: ScreenProps<'TerminalPins'>): ReactElement {
  const { t } = useTranslation();
  const { terminalId } = route.params;
  const [show, setShow] = useState(route.params.show ?? 'open');
  const [picking, setPicking] = useState<PinUnderReview>();
  const [choices, setChoices] = useState<PinChoices>({});
  const review = usePinReview({ terminalId, show }, choices, setChoices, toast);
  useUnsavedGuard(review.edited);
  const footer = review.ready > 0 && (
    <>
      <ErrorBanner error={review.error} />
      <Button
        label={t('terminals.pins.confirm', { count: review.ready })}
        busy={review.saving}
        onPress={review.save}
      />
    </>
  );
  return (
    <Page title={t('terminals.pins.title')} scroll={false} footer={footer}>
      <PagedList
        query={review.query}
        keyOf={pin => pin.key}
        gap={0}
        header={
          <FilterChips
            label={t('terminals.pins.title')}
            value={show}
            onChange={setShow}
            options={PIN_VIEWS.map(value => ({
              value,
              label: t(`terminals.pins.show.${value}`),
            }))}
          />
        }
        empty={{
          icon: Hash,
          title: t('terminals.pins.empty'),
          message: t('terminals.pins.emptyHint'),
        }}
        renderItem={pin => (
          <PinRow
            pin={pin}
            named={!terminalId}
            onPress={() => setPicking(pin)}
            onChoose={choice => review.choose(pin, choice)}
          />
        )}
      />
      {picking && (
        <PickerSheet
          title={t('terminals.pins.ownerOf', { pin: picking.pin })}
          source={useOwnerOptions}
          chosen={picking.choice && [picking.choice.employeeId ?? NOBODY]}
          onPick={option =>
            review.choose(picking, choiceOf(option, picking.choice?.from))
          }
          onClose={() => setPicking(undefined)}
        />
      )}
    </Page>
  );
}

interface RowProps {
  pin: PinUnderReview;
  /** Whether to name its terminal. */
  named: boolean;
  onPress(): void;
  onChoose(choice: PinChoice): void;
}

function PinRow({ pin, named, onPress, onChoose }: RowProps): ReactElement {
  const { t } = useTranslation();
  const { choice, shownState } = pin;
  const handover = handoverField(pin);
  const about = [
    t('terminals.pins.named', { pin: pin.pin }),
    pin.name,
    named && pin.terminalName,
  ];
  return (
    <Stack gap={0}>
      <Row
        title={choice?.fullName ?? ownerlessText(pin)}
        color={choice ? undefined : 'good'}
        subtitle={about.filter(Boolean).join(' · ')}
        trailing={
          <Chip
            label={t(`terminals.pins.state.${shownState}`)}
            tone={PIN_TONES[shownState]}
          />
        }
        onPress={onPress}
      />
      {choice && handover && (
        <Card>
          <DateInput
            {...handover}
            clearable
            value={choice.from ?? null}
            onChange={from => onChoose({ ...choice, from: from ?? undefined })}
          />
        </Card>
      )}
    </Stack>
  );
}
