import Share from 'react-native-share';
import type { LocalFile } from '../downloads';

/** Dismissing the sheet is no failure. */
const failOnCancel = false;

export async function shareText(message: string): Promise<void> {
  await Share.open({ message, failOnCancel });
}

export async function shareFile({ uri, type }: LocalFile): Promise<void> {
  await Share.open({ url: uri, type, failOnCancel });
}
