import type { Activation, Employee } from '@attendance/contract';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Text } from '../../../components';
import { useDates } from '../../../hooks/useDates';
import { shareText } from '../../../services/share';
import { serverUrl } from '../../../session/session';

interface Props {
  employee: Employee;
  activation: Activation;
  onClose(): void;
}

export function ActivationDialog({
  employee,
  activation,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const date = useDates().dayOf(activation.activationExpiresAt);
  const code = activation.activationCode;
  const message = t('people.employees.codeMessage', {
    company: employee.companyName,
    server: serverUrl(),
    email: employee.email,
    code,
    date,
  });
  return (
    <Dialog
      title={t('people.employees.codeTitle')}
      message={t('people.employees.codeText', {
        name: employee.fullName,
        date,
      })}
      onClose={onClose}
    >
      <Text selectable center>
        {employee.email}
      </Text>
      <Text
        selectable
        center
        variant="display"
        color="good"
      >{`${code.slice(0, 4)} ${code.slice(4)}`}</Text>
      <Button
        icon={Share}
        label={t('people.employees.shareCode')}
        onPress={() => shareText(message)}
      />
      <Button variant="link" label={t('shell.done')} onPress={onClose} />
    </Dialog>
  );
}
