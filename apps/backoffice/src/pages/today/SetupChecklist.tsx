import { useRead } from '@attendance/client';
import { SETUP_STEPS, setupCalls, type SetupStep } from '@attendance/contract';
import {
  Button,
  Group,
  SimpleGrid,
  Text,
  ThemeIcon,
  UnstyledButton,
} from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Section, useMe } from '../../kit';
import classes from './board.module.css';

const PATHS: Record<SetupStep, string> = {
  branches: '/branches',
  shifts: '/shifts',
  employees: '/employees/import',
  schedule: '/roster',
  activation: '/employees',
  clocking: '/terminals',
};

export function SetupChecklist(): ReactNode {
  const { t } = useTranslation();
  const [hidden, setHidden] = useLocalStorage({
    key: `attendance-setup-hidden-${useMe().companyId}`,
    defaultValue: false,
    getInitialValueInEffect: false,
  });
  const { data: progress } = useRead(
    setupCalls.progress,
    {},
    { enabled: !hidden },
  );
  const left = SETUP_STEPS.filter(step => !progress?.[step]);
  if (hidden || !progress || left.length === 0) return null;
  return (
    <Section
      title={t('office.setup.title')}
      subtitle={t('office.setup.progress', {
        done: SETUP_STEPS.length - left.length,
        steps: SETUP_STEPS.length,
      })}
      actions={
        <Button variant="subtle" color="gray" onClick={() => setHidden(true)}>
          {t('office.setup.hide')}
        </Button>
      }
    >
      <SimpleGrid
        cols={{ base: 1, xs: 2, md: 3, lg: SETUP_STEPS.length }}
        spacing="xs"
      >
        {SETUP_STEPS.map((step, index) => (
          <UnstyledButton
            key={step}
            component={Link}
            to={PATHS[step]}
            className={classes.tile}
            bd={
              step === left[0]
                ? '1px solid var(--mantine-color-green-text)'
                : undefined
            }
          >
            <Group gap="xs" mb={6}>
              <ThemeIcon
                radius="xl"
                variant={progress[step] ? 'filled' : 'default'}
                fw={700}
                fz="sm"
              >
                {progress[step] ? <Check size={16} /> : index + 1}
              </ThemeIcon>
              {progress[step] && (
                <Text size="xs" c="green">
                  {t('office.setup.done')}
                </Text>
              )}
            </Group>
            <Text fw={500}>{t(`office.setup.${step}.title`)}</Text>
            <Text size="xs" c="dimmed">
              {t(`office.setup.${step}.text`)}
            </Text>
          </UnstyledButton>
        ))}
      </SimpleGrid>
    </Section>
  );
}
