import {
  EXPORT_FILES,
  exportChoices,
  type ExportFile,
} from '@attendance/client';
import {
  exportCalls,
  exportFileName,
  isPunchLayout,
  type MonthState,
} from '@attendance/contract';
import { ZONES, zoneLabel } from '@attendance/rules';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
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

export function ExportSection({
  state: { month, locked },
}: {
  state: MonthState;
}): ReactElement {
  const { t } = useTranslation();
  const [file, setFile] = useState<ExportFile>('xlsx');
  const [timeZone, setTimeZone] = useState(useMe().timeZone);
  const query = { ...EXPORT_FILES[file], timeZone };
  const share = useMutation({
    async mutationFn() {
      const name = exportFileName(month, locked, query);
      await shareFile(
        await downloadFile(
          exportCalls.download,
          { params: { month }, query },
          name,
        ),
      );
    },
  });
  return (
    <Section title={t('months.export.title')}>
      {!locked && <Text color="muted">{t('months.export.draft')}</Text>}
      <SelectInput
        label={t('months.export.format')}
        options={exportChoices()}
        value={file}
        onChange={setFile}
      />
      {isPunchLayout(query.format) && (
        <ChoiceInput
          label={t('months.export.zone')}
          options={ZONES.map(zone => ({ value: zone, label: zoneLabel(zone) }))}
          value={timeZone}
          onChange={setTimeZone}
        />
      )}
      <ErrorBanner error={share.error} />
      <Button
        variant={locked ? 'primary' : 'secondary'}
        icon={Share}
        label={t('months.export.share')}
        busy={share.isPending}
        onPress={() => share.mutate()}
      />
    </Section>
  );
}
