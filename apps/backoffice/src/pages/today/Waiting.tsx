import { Badge, Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormat, useMe } from '../../kit';
import { mayOpen, type MenuEntry } from '../area';
import { areas } from '../areas';
import classes from './board.module.css';

function Queue({
  path,
  label,
  icon: Icon,
  useCount,
}: Required<MenuEntry> & { path: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const count = useCount();
  if (!count) return null;
  return (
    <Button
      component={Link}
      to={path}
      variant="default"
      leftSection={<Icon size={16} />}
      rightSection={
        <Badge
          color="orange"
          variant="light"
          tt="none"
          fz="xs"
          fw={500}
          lts={0}
        >
          {t('office.today.waiting', { number: format.number(count) })}
        </Badge>
      }
    >
      {t(label)}
    </Button>
  );
}

/** A way into each page on which something waits for the viewer. */
export function Waiting(): ReactNode {
  const me = useMe();
  return (
    <Group gap="xs" className={classes.queues}>
      {areas
        .flatMap(area => area.pages)
        .map(
          ({ path, access, menu }) =>
            menu?.useCount &&
            mayOpen(me, access) && (
              <Queue
                key={path}
                path={path}
                {...menu}
                useCount={menu.useCount}
              />
            ),
        )}
    </Group>
  );
}
