import {
  requestDetails,
  requestWords,
  waitedWords,
  type ApprovalSelection,
} from '@attendance/client';
import type { LeaveRequest } from '@attendance/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Banner,
  Card,
  Divider,
  Icon,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { useOpenRequest } from '../../requesting/useOpenRequest';
import { sizes } from '../../themes/theme';
import { AttachmentRow } from '../requests/AttachmentRow';
import { Briefing, DetailList } from '../requests/FactList';
import { DecisionButtons } from './DecisionButtons';

interface Props {
  request: LeaveRequest;
  selection: ApprovalSelection;
  selecting: boolean;
}

export function ApprovalCard({
  request,
  selection,
  selecting,
}: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenRequest();
  const { title, period, amount } = requestWords(request);
  const ticked = selection.has(request);
  const refusal = selection.refusalOf(request);
  const level = t('requests.approvals.levelOf', {
    level: request.currentLevel,
    levels: request.chain.length,
  });
  const opener = selecting
    ? ({
        role: 'checkbox',
        'aria-checked': ticked,
        onPress: () => selection.toggle(request),
      } as const)
    : { onPress: () => open(request) };
  return (
    <Card tone={ticked ? 'good' : 'warn'} style={styles.card}>
      <Touchable {...opener}>
        <Stack row>
          <Avatar name={request.employeeName} size={48} />
          <Stack grow gap={0}>
            <Text variant="title">{request.employeeName}</Text>
            <Text variant="caption" color="muted">
              {[level, waitedWords(request)].filter(Boolean).join(' · ')}
            </Text>
          </Stack>
          <Icon
            icon={selecting ? (ticked ? SquareCheck : Square) : ChevronRight}
            color={ticked ? 'good' : 'muted'}
          />
        </Stack>
      </Touchable>
      <Stack gap={0}>
        <Text variant="label">
          {[title, amount].filter(Boolean).join(' · ')}
        </Text>
        <Text>{period}</Text>
        <Text color="muted" numberOfLines={3}>
          {request.reason}
        </Text>
      </Stack>
      <DetailList details={requestDetails(request)} />
      {request.attachment && <AttachmentRow file={request.attachment} />}
      <Divider />
      <Briefing request={request} />
      {refusal && <Banner tone="bad" message={refusal} />}
      {!selecting && <DecisionButtons request={request} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: sizes.gap } });
