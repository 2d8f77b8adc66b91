import { useLanguage } from '@attendance/client';
import { REQUEST_TITLES, say } from '@attendance/contract';
import {
  REQUEST_STATUSES,
  REQUEST_TYPES,
  type RequestStatus,
  type RequestType,
} from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, Stack } from '../../components';

export interface Filters {
  status?: RequestStatus;
  type?: RequestType;
}

interface Props {
  value: Filters;
  onChange(filters: Filters): void;
}

export function RequestFilters({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Stack gap={0}>
      <FilterChips
        label={t('common.status')}
        options={[
          { value: undefined, label: t('common.all') },
          ...REQUEST_STATUSES.map(status => ({
            value: status,
            label: t(`requests.status.${status}`),
          })),
        ]}
        value={value.status}
        onChange={status => onChange({ ...value, status })}
      />
      <FilterChips
        label={t('requests.type')}
        options={[
          { value: undefined, label: t('requests.allTypes') },
          ...REQUEST_TYPES.map(type => ({
            value: type,
            label: say(REQUEST_TITLES[type], language),
          })),
        ]}
        value={value.type}
        onChange={type => onChange({ ...value, type })}
      />
    </Stack>
  );
}
