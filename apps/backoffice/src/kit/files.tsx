import { addressOf } from '@attendance/client';
import { fileCalls } from '@attendance/contract';
import { Button, type ButtonProps } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { showFailure } from './feedback';

/** A stored file's address, for a link or an image. The session cookie goes with it. */
export function fileUrl(fileRef: string): string {
  return addressOf(fileCalls.download, { params: { fileRef } }).url;
}

export function saveFile(content: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

interface Props extends ButtonProps {
  fileName: string;
  load(): Promise<Blob>;
}

/** Fetches first and saves after, so that a refusal is shown and never saved as a file. */
export function DownloadButton({
  fileName,
  load,
  ...button
}: Props): ReactNode {
  const download = useMutation({
    mutationFn: () => load(),
    onSuccess: content => saveFile(content, fileName),
    onError: showFailure,
  });
  return (
    <Button
      variant="default"
      leftSection={<Download size={16} />}
      loading={download.isPending}
      onClick={() => download.mutate()}
      {...button}
    />
  );
}
