import { useRead } from '@attendance/client';
import { faceCalls } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, QueryState } from '../../components';
import { EnrolledFace } from './EnrolledFace';
import { EnrolmentSteps } from './EnrolmentSteps';
import { NoTemplate } from './NoTemplate';

export function FaceEnrolmentScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRead(faceCalls.read);
  if (query.data?.state === 'none') return <EnrolmentSteps />;
  return (
    <Page title={t('selfie.enrolment.title')} refreshable>
      <QueryState query={query}>
        {({ state, ...enrolment }) =>
          state === 'withdrawn' || state === 'photo_only' ? (
            <NoTemplate state={state} />
          ) : (
            <EnrolledFace {...enrolment} />
          )
        }
      </QueryState>
    </Page>
  );
}
