import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import type { Action } from '../../components/states/EmptyState';

interface Props {
  state: 'withdrawn' | 'photo_only';
  action?: Action;
}

/** Says why no template of the face is kept. Only HR can change that. */
export function NoTemplate({ state, action }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ShieldCheck}
      tone="neutral"
      title={t(`selfie.enrolment.${state}.title`)}
      message={t(`selfie.enrolment.${state}.message`)}
      action={action}
    />
  );
}
