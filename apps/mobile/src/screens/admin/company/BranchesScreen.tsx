import { usePages } from '@attendance/client';
import { companyCalls } from '@attendance/contract';
import { zoneLabel } from '@attendance/rules';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, IconButton, Page, PagedList, Row } from '../../../components';
import type { ScreenProps } from '../../../navigation/routes';

export function BranchesScreen({
  navigation,
}: ScreenProps<'Branches'>): ReactElement {
  const { t } = useTranslation();
  const branches = usePages(companyCalls.branches);
  const add = {
    label: t('people.branches.add'),
    onPress: () => navigation.navigate('BranchForm'),
  };
  return (
    <Page
      title={t('people.branches.title')}
      scroll={false}
      actions={<IconButton filled icon={Plus} {...add} />}
    >
      <PagedList
        query={branches}
        gap={0}
        renderItem={branch => (
          <Row
            icon={Store}
            title={branch.name}
            subtitle={`${t('people.branches.radius', { metres: branch.radiusM })} · ${zoneLabel(branch.timeZone)}`}
            trailing={
              branch.active ? undefined : (
                <Chip label={t('people.employees.inactive')} />
              )
            }
            onPress={() => navigation.navigate('BranchForm', { branch })}
          />
        )}
        empty={{
          icon: Store,
          title: t('people.branches.empty'),
          message: t('people.branches.emptyText'),
        }}
      />
    </Page>
  );
}
