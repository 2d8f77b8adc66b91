import { useLanguage } from '@attendance/client';
import { accountRefusals, say, type Employee } from '@attendance/contract';
import { Box, Button, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '../kit';
import { DemoAccounts } from './DemoAccounts';
import { Logo } from './Logo';
import { Preferences } from './Preferences';
import { ActivationForm, SignInForm } from './SignInForms';

interface Props {
  /** Whether a sign-in elsewhere ended this browser's session. */
  replaced: boolean;
  onSignedIn(employee: Employee): void;
}

export function SignInPage({ replaced, onSignedIn }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [activating, setActivating] = useState(false);
  const mode = activating ? 'activation' : 'signIn';
  useDocumentTitle(t(`office.${mode}.title`));
  return (
    <Box component="main" p="md">
      <Group justify="flex-end">
        <Preferences />
      </Group>
      <Stack maw={380} mx="auto" mt="7vh" gap="lg">
        <Stack align="center" gap={6} ta="center">
          <Logo size={64} />
          <Title>{t(`office.${mode}.title`)}</Title>
          <Text c="dimmed">{t(`office.${mode}.intro`)}</Text>
        </Stack>
        {replaced && (
          <Note tone="warn">
            {say(accountRefusals.other_device.wording, language)}
          </Note>
        )}
        {activating ? (
          <ActivationForm onSignedIn={onSignedIn} />
        ) : (
          <SignInForm onSignedIn={onSignedIn} />
        )}
        <Button
          variant="transparent"
          onClick={() => setActivating(!activating)}
        >
          {t(`office.${mode}.other`)}
        </Button>
        {!activating && <DemoAccounts onSignedIn={onSignedIn} />}
      </Stack>
    </Box>
  );
}
