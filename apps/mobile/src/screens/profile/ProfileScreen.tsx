import { useRead } from '@attendance/client';
import { peopleCalls } from '@attendance/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Page, QueryState, SegmentedTabs } from '../../components';
import { HelpButton } from '../../components/buttons/HelpButton';
import { DocumentsTab } from './DocumentsTab';
import { EducationTab } from './EducationTab';
import { JobDetails, PersonalDetails } from './details';
import { PersonalForm } from './PersonalForm';
import { ProfileHeading } from './ProfileHeading';
import { SettingsRows } from './SettingsRows';

const TABS = ['personal', 'job', 'education', 'documents'] as const;

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('personal');
  const [editing, setEditing] = useState(false);
  const profile = useRead(peopleCalls.profile);

  if (editing && profile.data) {
    return (
      <PersonalForm employee={profile.data} onDone={() => setEditing(false)} />
    );
  }

  const actions = (
    <>
      {tab === 'personal' && profile.data && (
        <IconButton
          icon={Pencil}
          label={t('people.profile.editPersonal')}
          onPress={() => setEditing(true)}
        />
      )}
      <HelpButton />
    </>
  );
  return (
    <Page title={t('people.profile.title')} actions={actions} refreshable>
      <ProfileHeading />
      <SegmentedTabs
        options={TABS.map(value => ({
          value,
          label: t(`people.profile.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'personal' && (
        <QueryState query={profile}>
          {employee => <PersonalDetails employee={employee} />}
        </QueryState>
      )}
      {tab === 'job' && (
        <QueryState query={profile}>
          {employee => <JobDetails employee={employee} />}
        </QueryState>
      )}
      {tab === 'education' && <EducationTab />}
      {tab === 'documents' && <DocumentsTab />}
      <SettingsRows />
    </Page>
  );
}
