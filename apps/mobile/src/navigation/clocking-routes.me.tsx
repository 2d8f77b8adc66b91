import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Touchable } from '../components';
import { makeStyles, radii, sizes } from '../themes/theme';
import type { Area } from './area';
import { useStack } from './routes';

export const clockingArea: Area = {};

/** A browser cannot clock, so the disc starts a request. */
export function MainAction(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  return (
    <Touchable
      aria-label={t('phone.ask')}
      onPress={() => navigation.navigate('NewRequest')}
      radius={radii.pill}
      style={useStyles().disc}
    >
      <Icon icon={Plus} color="onAccent" size={32} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: {
    width: sizes.disc,
    height: sizes.disc,
    marginTop: -sizes.disc / 2 - 4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
