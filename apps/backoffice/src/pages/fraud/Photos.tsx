import type { LabelledPhoto } from '@attendance/client';
import { Anchor, Group, Image } from '@mantine/core';
import type { ReactNode } from 'react';
import { fileUrl } from '../../kit';

/** Photos side by side, to be compared. Each opens at full size. */
export function Photos({
  photos,
  width,
}: {
  photos: LabelledPhoto[];
  width: number;
}): ReactNode {
  if (photos.length === 0) return null;
  return (
    <Group gap="xs" align="flex-start" wrap="nowrap">
      {photos.map(({ fileRef, label }) => (
        <Anchor
          key={fileRef}
          href={fileUrl(fileRef)}
          target="_blank"
          w={width}
          size="xs"
          c="dimmed"
          ta="center"
        >
          <Image
            src={fileUrl(fileRef)}
            alt=""
            loading="lazy"
            radius="md"
            mb={2}
            style={{ aspectRatio: '3 / 4' }}
          />
          {label}
        </Anchor>
      ))}
    </Group>
  );
}
