import { usePages, zoneMisfitText } from '@attendance/client';
import { MAX_PAGE, companyCalls, type Branch } from '@attendance/contract';
import { zoneLabel } from '@attendance/rules';
import { Anchor, Button } from '@mantine/core';
import { Building2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Page, PagedTable, PersonCell, StatusBadge } from '../../kit';
import { BranchDialog } from './BranchDialog';

export default function BranchesPage(): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ branch?: Branch }>();
  const branches = usePages(companyCalls.branches, {
    query: { limit: MAX_PAGE },
  });
  return (
    <Page
      title={t('people.branches.title')}
      subtitle={t('office.branches.intro')}
      actions={
        <Button onClick={() => setEditing({})}>
          {t('people.branches.add')}
        </Button>
      }
    >
      <PagedTable
        label={t('people.branches.title')}
        query={branches}
        rowKey={branch => branch.id}
        onOpen={branch => setEditing({ branch })}
        empty={{
          icon: Building2,
          title: t('people.branches.empty'),
          hint: t('people.branches.emptyText'),
        }}
        columns={[
          {
            header: t('common.name'),
            cell: ({ name, worksOnHolidays }) => (
              <PersonCell
                name={name}
                details={
                  worksOnHolidays ? [t('roster.branch.worksOnHolidays')] : []
                }
              />
            ),
          },
          {
            header: t('people.branches.timeZone'),
            cell: branch => (
              <>
                {zoneLabel(branch.timeZone)}{' '}
                {zoneMisfitText(branch) && (
                  <StatusBadge tone="warn">
                    {t('roster.branch.checkZone')}
                  </StatusBadge>
                )}
              </>
            ),
          },
          {
            header: t('office.branches.position'),
            cell: ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
          },
          {
            header: t('office.branches.radius'),
            cell: ({ radiusM }) => `${radiusM} m`,
          },
          {
            header: t('common.status'),
            cell: ({ active }) => (
              <StatusBadge tone={active ? 'good' : 'muted'}>
                {t(`people.employees.${active ? 'active' : 'inactive'}`)}
              </StatusBadge>
            ),
          },
          {
            header: t('people.employees.title'),
            hideHeader: true,
            align: 'right',
            cell: ({ id }) => (
              <Anchor component={Link} to={`/employees?branch=${id}`}>
                {t('people.employees.title')}
              </Anchor>
            ),
          },
        ]}
      />
      {editing && (
        <BranchDialog
          branch={editing.branch}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Page>
  );
}
