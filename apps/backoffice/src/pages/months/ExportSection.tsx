import { call, useExportForm, type ExportChoice } from '@attendance/client';
import { exportCalls, type MonthState } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, DownloadButton, Section, Toolbar, useMe } from '../../kit';

export function ExportSection({ state }: { state: MonthState }): ReactNode {
  const { t } = useTranslation();
  const { file, zone, input, fileName } = useExportForm(
    state,
    useMe().timeZone,
  );
  return (
    <Section
      title={t('months.export.title')}
      subtitle={!state.locked && t('months.export.draft')}
    >
      <Toolbar>
        <ExportSelect w={320} {...file} />
        {zone && <ExportSelect {...zone} />}
        <DownloadButton
          variant={state.locked ? 'filled' : 'default'}
          fileName={fileName}
          load={() => call(exportCalls.download, input)}
        >
          {t('months.export.download')}
        </DownloadButton>
      </Toolbar>
    </Section>
  );
}

function ExportSelect<Value extends string>({
  options,
  onChange,
  ...props
}: ExportChoice<Value> & { w?: number }): ReactNode {
  return (
    <Choice
      {...props}
      data={options}
      onChange={value => onChange(value as Value)}
    />
  );
}
