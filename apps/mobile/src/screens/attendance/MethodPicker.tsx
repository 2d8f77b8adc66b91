import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MethodChoice } from '../../clocking/useMethod';
import { Icon, Stack, Text, Touchable } from '../../components';
import { METHOD_ICONS } from '../../constants/methods';
import { makeStyles, radii, sizes } from '../../themes/theme';

export function MethodPicker({
  offered,
  method,
  choose,
}: MethodChoice): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack
      row
      gap={8}
      role="radiogroup"
      aria-label={t('clock.verifyWith')}
      style={styles.row}
    >
      {offered.map(option => {
        const checked = option === method;
        const color = checked ? 'good' : 'text';
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={checked}
            onPress={() => choose(option)}
            radius={radii.card}
            style={[
              styles.option,
              offered.length > 2 && styles.stacked,
              checked && styles.checked,
            ]}
          >
            <Icon icon={METHOD_ICONS[option]} color={color} />
            <Text
              variant={offered.length > 2 ? 'caption' : 'label'}
              weight="medium"
              color={color}
              center
              style={styles.label}
            >
              {t(`common.method.${option}`)}
            </Text>
          </Touchable>
        );
      })}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  row: { minHeight: sizes.target, marginTop: 4, alignItems: 'stretch' },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 8,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  stacked: { flexDirection: 'column', gap: 2 },
  checked: { borderColor: colors.good, backgroundColor: tints.good },
  label: { flexShrink: 1 },
}));
