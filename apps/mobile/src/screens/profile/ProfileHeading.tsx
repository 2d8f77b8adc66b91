import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Stack, Text } from '../../components';
import { useMe } from '../../hooks/useMe';

export function ProfileHeading(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Stack row gap={16}>
      <Avatar name={me.fullName} size={84} ring="good" />
      <Stack grow gap={2}>
        <Text variant="headline">{me.fullName}</Text>
        <Text color="good" weight="medium">
          {me.jobTitle ?? t(`common.role.${me.role}`)}
        </Text>
        <Text variant="caption" color="muted">
          {me.companyName}
        </Text>
      </Stack>
    </Stack>
  );
}
