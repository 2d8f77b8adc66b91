import { i18n } from '@attendance/client';
import { Clipboard } from 'react-native';
import { toast } from '../../components/modals/overlays';
import type { LocalFile } from '../downloads';

/** A desktop browser has no share sheet, and `navigator.clipboard` needs HTTPS. */
export async function shareText(message: string): Promise<void> {
  Clipboard.setString(message);
  toast(i18n.t('phone.copied'));
}

export async function shareFile({ uri, name }: LocalFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
}
