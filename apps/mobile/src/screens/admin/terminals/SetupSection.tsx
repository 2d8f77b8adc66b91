import { terminalSetup, useWrite } from '@attendance/client';
import { terminalCalls, type TerminalDetail } from '@attendance/contract';
import Share from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Detail,
  IconButton,
  Row,
  Section,
  Text,
  confirm,
} from '../../../components';
import { shareText } from '../../../services/share';

interface Props {
  terminal: TerminalDetail;
}

export function SetupSection({ terminal }: Props): ReactElement {
  const { t } = useTranslation();
  const { where, settings, cautions, renewal } = terminalSetup(terminal);
  const params = { id: terminal.id };
  const renew = useWrite(terminalCalls.renewSecret);
  const decide = useWrite(terminalCalls.decideAddress);
  const share = (): Promise<void> =>
    shareText(
      [
        terminal.name,
        where,
        ...settings.map(setting => setting.join(': ')),
      ].join('\n'),
    );
  const askToRenew = ({
    title,
    message,
  }: NonNullable<typeof renewal>): Promise<boolean> =>
    confirm({
      title,
      message,
      confirmLabel: title,
      danger: true,
      action: () => renew.mutateAsync({ params }),
    });
  const askToDistrust = (address: string): Promise<boolean> =>
    confirm({
      title: t('terminals.setup.distrust', { address }),
      message: t('terminals.setup.distrustHint'),
      confirmLabel: t('common.delete'),
      danger: true,
      action: () =>
        decide.mutateAsync({ params, body: { address, action: 'forget' } }),
    });
  return (
    <>
      <Section title={t('terminals.setup.title')}>
        <Text color="muted">{where}</Text>
        <Card>
          {settings.map(([label, value]) => (
            <Detail key={label} label={label} value={value} />
          ))}
        </Card>
        {cautions.map(caution => (
          <Banner key={caution} message={caution} />
        ))}
        <Button
          variant="secondary"
          icon={Share}
          label={t('terminals.setup.share')}
          onPress={share}
        />
        {renewal && (
          <Button
            variant="link"
            label={renewal.title}
            onPress={() => askToRenew(renewal)}
          />
        )}
      </Section>
      {terminal.trustedAddresses.length > 0 && (
        <Section title={t('terminals.setup.trusted')} gap={0}>
          {terminal.trustedAddresses.map(address => (
            <Row
              key={address}
              title={address}
              trailing={
                <IconButton
                  icon={X}
                  label={t('terminals.setup.distrust', { address })}
                  onPress={() => askToDistrust(address)}
                />
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}
