import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchPicker, SearchBox, useMe, useUrlState } from '../../kit';

export function usePeopleFilter(): { search?: string; branchId?: string } {
  const [search] = useUrlState('search');
  const [branchId] = useUrlState('branch');
  return { search, branchId };
}

export function PeopleFilters(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useUrlState('search');
  const [branchId, setBranch] = useUrlState('branch');
  return (
    <>
      <SearchBox
        label={t('roster.findPeople')}
        initial={search}
        onSearch={setSearch}
      />
      {useMe().role === 'hr' && (
        <BranchPicker value={branchId} onChange={setBranch} />
      )}
    </>
  );
}
