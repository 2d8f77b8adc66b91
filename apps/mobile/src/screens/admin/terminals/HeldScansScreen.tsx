import { heldScanTime, holdRemedies, usePages } from '@attendance/client';
import { terminalCalls, type HeldScan } from '@attendance/contract';
import { HOLDS, type Hold } from '@attendance/rules';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Detail,
  FilterChips,
  Page,
  PagedList,
  Row,
  BottomSheet,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/routes';
import { RemedyButtons } from './RemedyButtons';

export function HeldScansScreen({
  route,
  navigation,
}: ScreenProps<'HeldScans'>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState<Hold | 'waiting'>('waiting');
  const [open, setOpen] = useState<HeldScan>();
  const reason = shown === 'waiting' ? undefined : shown;
  const scans = usePages(terminalCalls.heldScans, {
    query: { ...route.params, reason },
  });
  const close = (): void => setOpen(undefined);
  const who = ({ pin, name, employeeName }: HeldScan): string =>
    [t('terminals.pins.named', { pin }), employeeName ?? name]
      .filter(Boolean)
      .join(' · ');

  function mend({ terminalId, reason: cause }: HeldScan): void {
    close();
    if (cause === 'unknown_pin')
      navigation.navigate('TerminalPins', { terminalId });
    else
      navigation.navigate('TerminalDetail', { id: terminalId }, { pop: true });
  }

  return (
    <Page title={t('terminals.held.title')} scroll={false}>
      <PagedList
        query={scans}
        keyOf={scan => String(scan.id)}
        gap={0}
        header={
          <FilterChips<Hold | 'waiting'>
            label={t('common.reason')}
            value={shown}
            onChange={setShown}
            options={[
              { value: 'waiting', label: t('terminals.held.waiting') },
              ...HOLDS.map(value => ({
                value,
                label: t(`terminals.hold.${value}`),
              })),
            ]}
          />
        }
        empty={{
          icon: CircleCheck,
          title: t('terminals.held.empty'),
          message: t('terminals.held.emptyHint'),
        }}
        renderItem={scan => (
          <Row
            title={who(scan)}
            subtitle={`${heldScanTime(scan)}\n${t(`terminals.hold.${scan.reason}`)}`}
            onPress={() => setOpen(scan)}
          />
        )}
      />
      {open && (
        <BottomSheet title={who(open)} onClose={close}>
          <Detail label={t('terminals.held.time')} value={heldScanTime(open)} />
          <Detail
            label={t('terminals.terminal')}
            value={[open.terminalName, open.address]
              .filter(Boolean)
              .join(' · ')}
          />
          <Detail
            label={t('common.reason')}
            value={t(`terminals.hold.${open.reason}`)}
          />
          <Button
            compact
            label={t(
              open.reason === 'unknown_pin'
                ? 'terminals.issue.openPins'
                : 'terminals.held.openTerminal',
            )}
            onPress={() => mend(open)}
          />
          <RemedyButtons
            remedies={holdRemedies(open.terminalId, open.reason, [open.id])}
            onDone={close}
          />
        </BottomSheet>
      )}
    </Page>
  );
}
