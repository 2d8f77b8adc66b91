import {
  exportFileName,
  isPunchLayout,
  type ExportQuery,
  type MonthState,
} from '@attendance/contract';
import { ZONES, zoneLabel, type Zone } from '@attendance/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const EXPORT_FILES = {
  xlsx: { format: 'xlsx' },
  summary: { format: 'csv', sheet: 'summary' },
  days: { format: 'csv', sheet: 'days' },
  overtime: { format: 'csv', sheet: 'overtime' },
  json: { format: 'json' },
  odoo: { format: 'odoo' },
  frappe: { format: 'frappe' },
} satisfies Record<string, Partial<ExportQuery>>;
type ExportFile = keyof typeof EXPORT_FILES;

export interface ExportChoice<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export interface ExportForm {
  file: ExportChoice<ExportFile>;
  /** Only a list of punches has a zone to choose. */
  zone?: ExportChoice<Zone>;
  input: {
    params: Pick<MonthState, 'month'>;
    query: (typeof EXPORT_FILES)[ExportFile] & { timeZone: Zone };
  };
  fileName: string;
}

/** What HR chooses before downloading a month, and the call's input that follows from it. */
export function useExportForm(
  { month, locked }: MonthState,
  ownZone: Zone,
): ExportForm {
  const { t } = useTranslation();
  const [file, setFile] = useState<ExportFile>('xlsx');
  const [timeZone, setTimeZone] = useState(ownZone);
  const query = { ...EXPORT_FILES[file], timeZone };
  return {
    file: {
      label: t('months.export.format'),
      options: (Object.keys(EXPORT_FILES) as ExportFile[]).map(value => ({
        value,
        label: t(`months.export.files.${value}`),
      })),
      value: file,
      onChange: setFile,
    },
    zone: isPunchLayout(query.format)
      ? {
          label: t('months.export.zone'),
          options: ZONES.map(value => ({ value, label: zoneLabel(value) })),
          value: timeZone,
          onChange: setTimeZone,
        }
      : undefined,
    input: { params: { month }, query },
    fileName: exportFileName(month, locked, query),
  };
}
