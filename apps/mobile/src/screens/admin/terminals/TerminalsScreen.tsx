import {
  describeCaller,
  heldScanCount,
  useTerminals,
  useUnregisteredTerminals,
} from '@attendance/client';
import type { Terminal } from '@attendance/contract';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Hash from 'lucide-react-native/icons/hash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  IconButton,
  Page,
  PagedList,
  Row,
  Stack,
} from '../../../components';
import { useMe } from '../../../hooks/useMe';
import type { ScreenProps } from '../../../navigation/routes';
import { TerminalCard } from './TerminalCard';

export function TerminalsScreen({
  navigation,
}: ScreenProps<'Terminals'>): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMe();
  const terminals = useTerminals();
  const { callers, toggle } = useUnregisteredTerminals();
  const add = (): void => navigation.navigate('TerminalForm', { draft: {} });
  const total = (count: (terminal: Terminal) => number): number =>
    terminals.items.reduce((sum, terminal) => sum + count(terminal), 0);
  const header = (
    <Stack>
      {callers.map((caller, index) => {
        const { draft, ...words } = describeCaller(caller, timeZone);
        const onPress = (): void =>
          navigation.navigate('TerminalForm', { draft });
        return (
          <Banner
            key={index}
            {...words}
            action={{ label: t('terminals.unregistered.register'), onPress }}
          />
        );
      })}
      {toggle && (
        <Button variant="link" label={toggle.label} onPress={toggle.flip} />
      )}
      {terminals.items.length > 0 && (
        <Stack gap={0}>
          <Row
            icon={Hash}
            title={t('terminals.pins.title')}
            count={total(terminal => terminal.pinsToReview)}
            onPress={() => navigation.navigate('TerminalPins', {})}
          />
          <Row
            icon={Hourglass}
            title={t('terminals.held.title')}
            count={total(heldScanCount)}
            onPress={() => navigation.navigate('HeldScans', {})}
          />
        </Stack>
      )}
    </Stack>
  );
  return (
    <Page
      title={t('terminals.title')}
      scroll={false}
      actions={
        <IconButton
          filled
          icon={Plus}
          label={t('terminals.add')}
          onPress={add}
        />
      }
    >
      <PagedList
        query={terminals}
        header={header}
        empty={{
          icon: Fingerprint,
          title: t('terminals.empty'),
          message: t('terminals.emptyHint'),
          action: { label: t('terminals.add'), onPress: add },
        }}
        renderItem={terminal => (
          <TerminalCard
            terminal={terminal}
            onPress={() =>
              navigation.navigate('TerminalDetail', { id: terminal.id })
            }
          />
        )}
      />
    </Page>
  );
}
