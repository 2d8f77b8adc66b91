import { useRead } from '@attendance/client';
import {
  MAX_EDUCATION_ENTRIES,
  educationCalls,
  type Education,
} from '@attendance/contract';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryState, Row, Stack } from '../../components';
import { EducationSheet } from './EducationSheet';

export function EducationTab(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<{ entry?: Education }>();
  const education = useRead(educationCalls.list, {
    query: { limit: MAX_EDUCATION_ENTRIES },
  });

  const describe = ({ level, major, startYear, endYear }: Education): string =>
    [
      level === 'Lainnya' ? t('people.education.levels.Lainnya') : level,
      major,
      `${startYear}–${endYear ?? t('people.education.ongoing')}`,
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      <QueryState query={education}>
        {({ items }) => (
          <Stack gap={4}>
            {items.length === 0 && (
              <EmptyState
                icon={GraduationCap}
                title={t('people.education.empty')}
              />
            )}
            {items.map(entry => (
              <Row
                key={entry.id}
                icon={GraduationCap}
                title={entry.institution}
                subtitle={describe(entry)}
                onPress={() => setOpen({ entry })}
              />
            ))}
            <Button
              compact
              variant="secondary"
              icon={Plus}
              label={t('people.education.add')}
              onPress={() => setOpen({})}
            />
          </Stack>
        )}
      </QueryState>
      {open && (
        <EducationSheet entry={open.entry} onClose={() => setOpen(undefined)} />
      )}
    </>
  );
}
