import { ActionIcon, Tooltip } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface Props {
  icon: LucideIcon;
  label: string;
  onClick(): void;
  danger?: boolean;
  disabled?: boolean;
  loading?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  danger,
  onClick,
  ...state
}: Props): ReactNode {
  return (
    <Tooltip label={label} openDelay={400}>
      <ActionIcon
        variant="subtle"
        color={danger ? 'red' : 'gray'}
        size="lg"
        aria-label={label}
        onClick={() => onClick()}
        {...state}
      >
        <Icon size={18} />
      </ActionIcon>
    </Tooltip>
  );
}
