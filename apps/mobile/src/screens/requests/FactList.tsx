import {
  briefingFacts,
  useRead,
  type RequestDetail,
  type RequestFact,
} from '@attendance/client';
import { requestCalls, type LeaveRequest } from '@attendance/contract';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Timer from 'lucide-react-native/icons/timer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Detail, Icon, Stack, Text, type Glyph } from '../../components';

const ICONS: Record<RequestFact['about'], Glyph> = {
  balance: TreePalm,
  overtime: Timer,
  punches: FingerprintPattern,
  team: Users,
};

export function FactList({
  facts,
}: {
  facts: RequestFact[];
}): ReactElement | null {
  if (facts.length === 0) return null;
  return (
    <Stack gap={6}>
      {facts.map(({ about, text, warns }, index) => (
        <FactLine key={index} icon={ICONS[about]} text={text} warns={warns} />
      ))}
    </Stack>
  );
}

export function FactLine({
  icon,
  text,
  warns,
}: {
  icon: Glyph;
  text: string;
  warns?: boolean;
}): ReactElement {
  return (
    <Stack row gap={8}>
      <Icon icon={icon} size={16} color={warns ? 'warn' : 'muted'} />
      <Stack grow>
        <Text variant="caption" color={warns ? 'warn' : 'text'}>
          {text}
        </Text>
      </Stack>
    </Stack>
  );
}

export function DetailList({
  details,
}: {
  details: RequestDetail[];
}): ReactElement[] {
  return details.map((detail, index) => <Detail key={index} {...detail} />);
}

/** What an approver needs in order to decide. */
export function Briefing({
  request,
}: {
  request: LeaveRequest;
}): ReactElement | null {
  const { t } = useTranslation();
  const enabled = request.shown === 'whole';
  const { data, error } = useRead(
    requestCalls.briefing,
    { params: { id: request.id } },
    { enabled },
  );
  if (!enabled) return null;
  if (data) return <FactList facts={briefingFacts(request, data)} />;
  return (
    <Text variant="caption" color="muted">
      {error?.message ?? t('common.loading')}
    </Text>
  );
}
