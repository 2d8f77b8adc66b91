import type { Today } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PunchPlan } from '../../clocking/punch-plan';
import { usePunch } from '../../clocking/usePunch';
import { useToday } from '../../clocking/useToday';
import { Page, QueryState } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { EnrolmentSteps } from './EnrolmentSteps';
import { NoTemplate } from './NoTemplate';
import { PhotoSteps } from './PhotoSteps';

/** Proves a punch with a selfie. Someone with no enrolled face enrols first, and carries on. */
export function SelfieScreen({
  route,
  navigation,
}: ScreenProps<'Selfie'>): ReactElement {
  const { t } = useTranslation();
  const query = useToday();
  const today = query.data;

  if (today?.proof.face === 'none') return <EnrolmentSteps />;
  if (today && today.proof.face !== 'withdrawn') {
    return (
      <SelfiePunch
        plan={route.params.plan}
        today={today}
        receivedAt={query.dataUpdatedAt}
      />
    );
  }
  return (
    <Page title={t('selfie.title')}>
      <QueryState query={query}>
        {() => (
          <NoTemplate
            state="withdrawn"
            action={{
              label: t('selfie.otherMethod'),
              onPress: navigation.goBack,
            }}
          />
        )}
      </QueryState>
    </Page>
  );
}

interface Props {
  plan: PunchPlan;
  today: Today;
  receivedAt: number;
}

function SelfiePunch({ plan, today, receivedAt }: Props): ReactElement {
  const { t } = useTranslation();
  const { phase, sendSelfie } = usePunch();
  return (
    <PhotoSteps
      title={t('selfie.title')}
      sendLabel={t(`common.punchType.${plan.type}`)}
      progress={phase === 'asking' ? t('clock.asking') : undefined}
      reassurance={t('selfie.thirdTry')}
      script={{
        poses: ['front', today.turn],
        send: async ([front, turned]) =>
          front &&
          turned &&
          sendSelfie(
            plan,
            { text: today.challenge, receivedAt },
            { front, turned },
          ),
      }}
    />
  );
}
