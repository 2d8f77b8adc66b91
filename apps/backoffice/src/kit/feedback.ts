import { i18n } from '@attendance/client';
import { notifications } from '@mantine/notifications';

function show(message: string, color: string, autoClose: number): void {
  notifications.show({
    message,
    color,
    autoClose,
    withBorder: true,
    styles: { description: { color: 'var(--mantine-color-text)' } },
    closeButtonProps: { 'aria-label': i18n.t('common.close') },
  });
}

export function showDone(message: string = i18n.t('common.saved')): void {
  show(message, 'green', 4000);
}

export function showFailure(error: Error): void {
  show(error.message, 'red', 10_000);
}
