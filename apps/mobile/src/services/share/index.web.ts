import type { LocalFile } from '../downloads';

/** A desktop browser has no share sheet, so the text goes to the clipboard. */
export function shareText(message: string): Promise<void> {
  return navigator.clipboard.writeText(message);
}

export async function shareFile({ uri, name }: LocalFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
}
