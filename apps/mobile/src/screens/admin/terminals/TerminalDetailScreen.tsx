import {
  RECHECK_TERMINALS,
  heldScanCount,
  terminalIssues,
  useRead,
} from '@attendance/client';
import { terminalCalls } from '@attendance/contract';
import Hash from 'lucide-react-native/icons/hash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconButton,
  Page,
  QueryState,
  Row,
  Stack,
  Text,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/routes';
import { RemedyButtons } from './RemedyButtons';
import { SetupSection } from './SetupSection';
import { TerminalCard } from './TerminalCard';

export function TerminalDetailScreen({
  route,
  navigation,
}: ScreenProps<'TerminalDetail'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useRead(
    terminalCalls.read,
    { params: { id } },
    RECHECK_TERMINALS,
  );
  const edit = (): void =>
    navigation.navigate('TerminalForm', {
      id,
      draft: query.data ?? {},
    });
  return (
    <Page
      title={query.data?.name ?? t('terminals.terminal')}
      refreshable
      actions={
        query.data && (
          <IconButton
            icon={Pencil}
            label={t('terminals.edit')}
            onPress={edit}
          />
        )
      }
    >
      <QueryState query={query}>
        {terminal => (
          <>
            <TerminalCard terminal={terminal} />
            {terminalIssues(terminal).map(
              ({ tone, title, message, remedies, inPins }) => (
                <Card key={title} tone={tone}>
                  <Text variant="label">{title}</Text>
                  <Text variant="caption" color="muted">
                    {message}
                  </Text>
                  {inPins && (
                    <Button
                      compact
                      variant="secondary"
                      label={t('terminals.issue.openPins')}
                      onPress={() =>
                        navigation.navigate('TerminalPins', {
                          terminalId: id,
                          show: inPins,
                        })
                      }
                    />
                  )}
                  <RemedyButtons
                    remedies={remedies}
                    lesser={inPins !== undefined}
                  />
                </Card>
              ),
            )}
            {terminal.status === 'waiting' && (
              <SetupSection terminal={terminal} />
            )}
            <Stack gap={0}>
              <Row
                icon={Hash}
                title={t('terminals.pins.title')}
                count={terminal.pinsToReview}
                onPress={() =>
                  navigation.navigate('TerminalPins', { terminalId: id })
                }
              />
              <Row
                icon={Hourglass}
                title={t('terminals.held.title')}
                count={heldScanCount(terminal)}
                onPress={() =>
                  navigation.navigate('HeldScans', { terminalId: id })
                }
              />
              {terminal.kind === 'zkteco' && (
                <Row
                  icon={Send}
                  title={t('terminals.commands.title')}
                  onPress={() =>
                    navigation.navigate('TerminalCommands', {
                      id,
                      zone: terminal.timeZone,
                    })
                  }
                />
              )}
              <Row
                icon={ScrollText}
                title={t('terminals.log.title')}
                onPress={() =>
                  navigation.navigate('TerminalLog', {
                    id,
                    zone: terminal.timeZone,
                  })
                }
              />
            </Stack>
            {terminal.status !== 'waiting' && (
              <SetupSection terminal={terminal} />
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
