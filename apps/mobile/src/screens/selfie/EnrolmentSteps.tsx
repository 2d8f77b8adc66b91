import { CallError, call, type UploadFile } from '@attendance/client';
import { faceCalls, type RefusalBody } from '@attendance/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components';
import { ConsentNotice } from './ConsentNotice';
import { PhotoSteps } from './PhotoSteps';

/** Consent, then three photos. Its screen moves on once the server says that the face is enrolled. */
export function EnrolmentSteps(): ReactElement {
  const { t } = useTranslation();
  const queries = useQueryClient();
  const [agreed, setAgreed] = useState(false);

  async function enrol(photo: UploadFile[]): Promise<RefusalBody | undefined> {
    try {
      await call(faceCalls.enrol, {
        body: { consent: true },
        files: { photo },
      });
      toast(t('selfie.enrolment.saved'));
      return undefined;
    } catch (error) {
      if (error instanceof CallError) return error.refusal;
      throw error;
    } finally {
      // Also after a failure: an enrolment whose answer was lost has still been stored.
      await queries.invalidateQueries();
    }
  }

  if (!agreed) return <ConsentNotice onAgree={() => setAgreed(true)} />;
  return (
    <PhotoSteps
      title={t('selfie.enrolment.title')}
      sendLabel={t('selfie.enrolment.save')}
      // Photos that differ a little match more of the selfies to come.
      script={{ poses: ['front', 'smile', 'farther'], send: enrol }}
    />
  );
}
