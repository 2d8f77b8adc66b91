import { Group, Modal, Stack, type MantineSize } from '@mantine/core';
import { useEffect, useState, type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './Dialog.module.css';

export interface DialogProps {
  title: string;
  onClose(): void;
  size?: MantineSize | number | string;
  children?: ReactNode;
}

/** Every open dialog hears Escape, and only the last may act on it. */
const openDialogs = new Set<string>();

/** Open for as long as it is mounted, so that each opening starts afresh. */
export function Dialog({
  title,
  onClose,
  size,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
  const id = useId();
  useEffect(() => {
    openDialogs.add(id);
    return () => void openDialogs.delete(id);
  }, [id]);
  return (
    <Modal.Root
      opened
      onClose={() => [...openDialogs].at(-1) === id && onClose()}
      size={size}
      radius={16}
      padding="lg"
      returnFocus={false}
    >
      <Modal.Overlay backgroundOpacity={0.7} />
      <Modal.Content classNames={{ content: classes.content }}>
        <Modal.Header role="none">
          <Modal.Title fw={700} fz="lg">
            {title}
          </Modal.Title>
          <Modal.CloseButton aria-label={t('common.close')} />
        </Modal.Header>
        <Modal.Body>
          <Stack>{children}</Stack>
        </Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}

/** The buttons at the foot of a dialog or form, the main one last. */
export function Actions({ children }: { children: ReactNode }): ReactNode {
  return (
    <Group justify="flex-end" gap="xs" className={classes.actions}>
      {children}
    </Group>
  );
}
