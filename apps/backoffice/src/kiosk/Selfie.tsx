import { TIMEOUT_MS, newId, useWrite } from '@attendance/client';
import { kioskCalls, type Turn } from '@attendance/contract';
import { formatInstant, type Zone } from '@attendance/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Camera } from './Camera';
import { Outcome } from './Sign';

interface Props {
  number: string;
  challenge: string;
  turn: Turn;
  zone: Zone;
  onEnd(): void;
}

export function Selfie({
  number,
  challenge,
  turn,
  zone,
  onEnd,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [id, setId] = useState(newId);
  const {
    data: receipt,
    error,
    ...punch
  } = useWrite(kioskCalls.punch, { timeoutMs: TIMEOUT_MS });
  const send = ([front, turned]: Blob[]): void =>
    punch.mutate(
      { body: { id, number, challenge }, files: { front, turned } },
      // A try whose answer was lost may be stored, so the next one repeats its id.
      { onError: failure => failure.passing || setId(newId()) },
    );

  if (receipt) {
    const { status, type, at, fullName } = receipt;
    const time = formatInstant(at, zone, 'HH:mm z');
    return (
      <Outcome
        tone={status === 'valid' ? 'good' : 'warn'}
        title={t(`terminals.kiosk.clocked.${type ?? 'held'}`, { time })}
        lines={[
          fullName ?? t('terminals.kiosk.numbered', { number }),
          status !== 'valid' && t('terminals.kiosk.forReview'),
        ]}
        onEnd={onEnd}
      />
    );
  }
  const advice = error?.passing
    ? t('terminals.kiosk.notSent')
    : error?.code === 'face_check' && t('selfie.thirdTry');
  return (
    <Camera
      poses={['front', turn]}
      sending={punch.isPending}
      problem={
        error && (
          <>
            {error.message} <small>{advice}</small>
          </>
        )
      }
      onTaken={send}
      onCancel={onEnd}
    />
  );
}
