import { useLanguage } from '@attendance/client';
import {
  Button,
  Group,
  useComputedColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import { Languages, Moon, Sun } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../kit';
import { chooseLanguage } from './language';

export function Preferences(): ReactNode {
  const { t } = useTranslation();
  const other = useLanguage() === 'id' ? 'en' : 'id';
  const dark = useComputedColorScheme() === 'dark';
  const { toggleColorScheme } = useMantineColorScheme();
  return (
    <Group gap={4} wrap="nowrap">
      <Button
        variant="subtle"
        color="gray"
        px="xs"
        lang={other}
        leftSection={<Languages size={18} />}
        onClick={() => chooseLanguage(other)}
      >
        {other === 'id' ? 'Indonesia' : 'English'}
      </Button>
      <IconButton
        icon={dark ? Sun : Moon}
        label={t(dark ? 'office.shell.lightTheme' : 'office.shell.darkTheme')}
        onClick={toggleColorScheme}
      />
    </Group>
  );
}
