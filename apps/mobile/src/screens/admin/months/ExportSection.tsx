import { useExportForm } from '@attendance/client';
import { exportCalls, type MonthState } from '@attendance/contract';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceInput,
  ErrorBanner,
  Section,
  SelectInput,
  Text,
} from '../../../components';
import { useMe } from '../../../hooks/useMe';
import { downloadFile } from '../../../services/downloads';
import { shareFile } from '../../../services/share';

export function ExportSection({ state }: { state: MonthState }): ReactElement {
  const { t } = useTranslation();
  const { file, zone, input, fileName } = useExportForm(
    state,
    useMe().timeZone,
  );
  const share = useMutation({
    mutationFn: async () =>
      shareFile(await downloadFile(exportCalls.download, input, fileName)),
  });
  return (
    <Section title={t('months.export.title')}>
      {!state.locked && <Text color="muted">{t('months.export.draft')}</Text>}
      <SelectInput {...file} />
      {zone && <ChoiceInput {...zone} />}
      <ErrorBanner error={share.error} />
      <Button
        variant={state.locked ? 'primary' : 'secondary'}
        icon={Share}
        label={t('months.export.share')}
        busy={share.isPending}
        onPress={() => share.mutate()}
      />
    </Section>
  );
}
