import {
  findingsOf,
  momentOf,
  photosOf,
  placeOf,
  useLanguage,
  useRecentPunches,
  whyNotReviewable,
  type ReviewQueue,
} from '@attendance/client';
import { signalSentence, type PunchCase } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  BranchMap,
  Chip,
  Detail,
  QueryState,
  Row,
  Section,
  BottomSheet,
  Text,
} from '../../../components';
import { PUNCH_TONES } from '../../../constants/tones';
import { useMe } from '../../../hooks/useMe';
import { radii } from '../../../themes/theme';
import { DecisionButtons } from './DecisionButtons';
import { PhotoRow } from './PhotoRow';

interface Props {
  punch: PunchCase;
  queue: ReviewQueue;
  onClose(): void;
}

/** All that is known about one punch, over the decision. */
export function CaseSheet({ punch, queue, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const me = useMe();
  const findings = findingsOf(punch).join('\n');
  const place = placeOf(punch);
  return (
    <BottomSheet
      title={punch.employeeName}
      onClose={onClose}
      footer={
        punch.mayReview ? (
          <DecisionButtons queue={queue} punches={[punch]} />
        ) : (
          <Text color="muted">{whyNotReviewable(punch, me.id)}</Text>
        )
      }
    >
      <Text color="muted">
        {t(`common.punchType.${punch.type}`)} · {momentOf(punch)} ·{' '}
        {t(`common.method.${punch.method}`)}
      </Text>
      {findings ? (
        <Banner tone="warn" title={t('fraud.why')} message={findings} />
      ) : null}
      {punch.reviewReason ? (
        <Detail label={t('common.reason')} value={punch.reviewReason} />
      ) : null}
      {punch.note ? (
        <Detail label={t('fraud.note')} value={punch.note} />
      ) : null}
      <PhotoRow photos={photosOf(punch)} />
      {place && (
        <>
          <BranchMap
            branch={place.branch}
            position={place.position}
            style={styles.map}
          />
          <Text variant="caption" color="muted">
            {place.sentence}
          </Text>
        </>
      )}
      {punch.hints.length > 0 && (
        <Detail
          label={t('fraud.hints')}
          value={punch.hints
            .map(hint => signalSentence(hint, language))
            .join('\n')}
        />
      )}
      {me.role === 'hr' && <RecentPunches employeeId={punch.employeeId} />}
    </BottomSheet>
  );
}

function RecentPunches({ employeeId }: { employeeId: string }): ReactElement {
  const { t } = useTranslation();
  const recent = useRecentPunches(employeeId);
  return (
    <Section title={t('fraud.history')} gap={0}>
      <QueryState query={recent}>
        {({ items }) =>
          items.map(earlier => (
            <Row
              key={earlier.id}
              title={momentOf(earlier)}
              subtitle={`${t(`common.punchType.${earlier.type}`)} · ${t(`common.method.${earlier.method}`)}`}
              trailing={
                <Chip
                  label={t(`common.punchStatus.${earlier.status}`)}
                  tone={PUNCH_TONES[earlier.status]}
                />
              }
            />
          ))
        }
      </QueryState>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 170, borderRadius: radii.card },
});
