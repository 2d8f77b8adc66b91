import {
  EXPORT_FILES,
  call,
  exportChoices,
  type ExportFile,
} from '@attendance/client';
import {
  exportCalls,
  exportFileName,
  isPunchLayout,
  type MonthState,
} from '@attendance/contract';
import { ZONES, zoneLabel, type Zone } from '@attendance/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, DownloadButton, Section, Toolbar, useMe } from '../../kit';

export function ExportSection({
  state: { month, locked },
}: {
  state: MonthState;
}): ReactNode {
  const { t } = useTranslation();
  const [file, setFile] = useState<ExportFile>('xlsx');
  const [timeZone, setTimeZone] = useState(useMe().timeZone);
  const query = { ...EXPORT_FILES[file], timeZone };
  return (
    <Section
      title={t('months.export.title')}
      subtitle={!locked && t('months.export.draft')}
    >
      <Toolbar>
        <Choice
          w={320}
          label={t('months.export.format')}
          data={exportChoices()}
          value={file}
          onChange={value => setFile(value as ExportFile)}
        />
        {isPunchLayout(query.format) && (
          <Choice
            label={t('months.export.zone')}
            data={ZONES.map(zone => ({ value: zone, label: zoneLabel(zone) }))}
            value={timeZone}
            onChange={value => setTimeZone(value as Zone)}
          />
        )}
        <DownloadButton
          variant={locked ? 'filled' : 'default'}
          fileName={exportFileName(month, locked, query)}
          load={() => call(exportCalls.download, { params: { month }, query })}
        >
          {t('months.export.download')}
        </DownloadButton>
      </Toolbar>
    </Section>
  );
}
