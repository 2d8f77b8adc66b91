import { Badge, Box, NavLink, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink as RouterLink } from 'react-router';
import { useMe } from '../kit';
import { MENU_GROUPS, mayOpen, type MenuEntry } from '../pages/area';
import { pages } from '../pages/routes';

interface Props {
  onNavigate(): void;
}

const useNoCount = (): undefined => undefined;

function Item({
  path,
  menu,
  onNavigate,
}: Props & { path: string; menu: MenuEntry }): ReactNode {
  const { t } = useTranslation();
  const { icon: Icon, useCount = useNoCount } = menu;
  const count = useCount() ?? 0;
  return (
    <NavLink
      component={RouterLink}
      to={path.replace(/\/(\*|:.*)$/, '')}
      onClick={onNavigate}
      label={t(menu.label)}
      leftSection={<Icon size={18} />}
      rightSection={
        count > 0 && (
          <Badge color="orange" px={7}>
            {count > 99 ? '99+' : count}
          </Badge>
        )
      }
      py={5}
      styles={{
        section: { marginInline: 0 },
        root: { gap: 8, paddingInline: 10 },
      }}
      bdrs={10}
    />
  );
}

export function SideMenu({ onNavigate }: Props): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Stack gap="xs" p={8}>
      {MENU_GROUPS.map(group => {
        const items = pages.flatMap(({ path, access, menu }) =>
          menu?.group === group && mayOpen(me, access)
            ? [
                <Item
                  key={path}
                  path={path}
                  menu={menu}
                  onNavigate={onNavigate}
                />,
              ]
            : [],
        );
        return (
          items.length > 0 && (
            <Box key={group}>
              <Text size="xs" c="dimmed" fw={500} px={10} py={4}>
                {t(`office.menu.${group}`)}
              </Text>
              {items}
            </Box>
          )
        );
      })}
    </Stack>
  );
}
