import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Page } from '../../components';

export function EnrolmentSteps(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('selfie.enrolment.title')}>
      <EmptyState
        icon={ScanFace}
        tone="neutral"
        title={t('phone.enrolElsewhere.title')}
        message={t('phone.enrolElsewhere.message')}
      />
    </Page>
  );
}
