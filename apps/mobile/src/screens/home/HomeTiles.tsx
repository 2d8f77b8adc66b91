import { CommonActions } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Timer from 'lucide-react-native/icons/timer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack, Tile } from '../../components';
import { useMe } from '../../hooks/useMe';
import type { HomeTile } from '../../navigation/area';
import { AREAS, inOrder } from '../../navigation/areas';
import { useStack } from '../../navigation/routes';

const PER_ROW = 3;

const ROLE_TILES = inOrder<HomeTile>([
  ...AREAS.flatMap(area => area.homeTiles ?? []),
  {
    icon: ShieldCheck,
    title: 'shell.admin.title',
    route: 'Admin',
    order: 30,
    roles: ['hr'],
  },
]);

const REQUEST_TILES = [
  { type: 'annual', icon: TreePalm },
  { type: 'sick', icon: Stethoscope },
  { type: 'overtime', icon: Timer },
] as const;

/** Approvers and HR get the work that waits for them, and everyone else the three common requests. */
export function HomeTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const { role } = useMe();
  return (
    <Stack row>
      {role === 'employee'
        ? REQUEST_TILES.map(({ type, icon }) => (
            <Tile
              key={type}
              icon={icon}
              label={t(`home.ask.${type}`)}
              onPress={() => navigation.navigate('NewRequest', { type })}
            />
          ))
        : ROLE_TILES.filter(tile => tile.roles?.includes(role) ?? true)
            .slice(0, PER_ROW)
            .map(tile => <CountedTile key={tile.route} {...tile} />)}
    </Stack>
  );
}

function CountedTile({
  icon,
  title,
  route,
  useCount = () => undefined,
}: HomeTile): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  return (
    <Tile
      icon={icon}
      label={t(title)}
      count={useCount()}
      onPress={() => navigation.dispatch(CommonActions.navigate(route))}
    />
  );
}
