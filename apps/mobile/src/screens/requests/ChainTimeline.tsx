import {
  deciderName,
  levelMark,
  momentWords,
  type RequestTone,
} from '@attendance/client';
import type { ChainLevel, LeaveRequest } from '@attendance/contract';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc, Stack, Text, type Glyph } from '../../components';
import { makeStyles } from '../../themes/theme';

const ICONS: Record<RequestTone, Glyph> = {
  good: Check,
  warn: Hourglass,
  bad: X,
  neutral: Ellipsis,
};

interface Props {
  request: LeaveRequest;
  levels: ChainLevel[];
}

/** Each level with its decision and comment. */
export function ChainTimeline({ request, levels }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="list">
      {levels.map((level, index) => {
        const { label, tone } = levelMark(level, request);
        const when = level.at && momentWords(level.at, request.timeZone);
        return (
          <View key={index} role="listitem" style={styles.level}>
            <View style={styles.rail}>
              <IconDisc icon={ICONS[tone]} tone={tone} size={36} />
              {index < levels.length - 1 && <View style={styles.line} />}
            </View>
            <Stack grow gap={2} style={styles.words}>
              <Text variant="label">
                {t('requests.chain.level', { level: level.level })} ·{' '}
                {deciderName(level)}
              </Text>
              <Text variant="caption" color="muted">
                <Text variant="caption" weight="medium" color={tone}>
                  {label}
                </Text>
                {when && ` · ${when}`}
              </Text>
              {level.comment ? <Text selectable>“{level.comment}”</Text> : null}
            </Stack>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  level: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  line: {
    flex: 1,
    width: 2,
    marginVertical: 2,
    backgroundColor: colors.divider,
  },
  words: { paddingBottom: 20 },
}));
