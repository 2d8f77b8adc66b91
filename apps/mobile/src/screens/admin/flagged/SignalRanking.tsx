import { useRead } from '@attendance/client';
import { signalCalls } from '@attendance/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  QueryState,
  Row,
  Section,
  Text,
} from '../../../components';

export function SignalRanking({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const overview = useRead(signalCalls.overview);
  return (
    <>
      {header}
      <QueryState query={overview}>
        {data =>
          data.people.length === 0 ? (
            <EmptyState
              icon={ShieldCheck}
              title={t('fraud.signals.empty')}
              message={t('fraud.signals.emptyHint')}
            />
          ) : (
            <>
              <Text color="muted">
                {t('fraud.signals.period', { days: data.days })}
              </Text>
              {(['people', 'branches'] as const).map(group => (
                <Section
                  key={group}
                  title={t(`fraud.signals.${group}`)}
                  gap={0}
                >
                  {data[group].map(({ id, name, flagged, blocked }) => (
                    <Row
                      key={id}
                      title={name}
                      subtitle={t('fraud.signals.counts', { flagged, blocked })}
                      value={String(flagged + blocked)}
                    />
                  ))}
                </Section>
              ))}
            </>
          )
        }
      </QueryState>
    </>
  );
}
