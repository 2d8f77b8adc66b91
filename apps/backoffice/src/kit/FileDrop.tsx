import {
  Button,
  FileButton,
  Paper,
  Progress,
  Stack,
  Text,
} from '@mantine/core';
import { FileUp } from 'lucide-react';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  /** What kind of file is wanted. */
  hint: string;
  accept?: string;
  onFile(file: File): void;
  busy?: boolean;
  /** How much has been sent, from 0 to 1. At 1 the server is at work on it. */
  progress?: number;
}

export function FileDrop({
  hint,
  accept,
  onFile,
  busy,
  progress = 1,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [hovered, setHovered] = useState(false);
  const reset = useRef<() => void>(null);
  const activity = t(
    progress < 1 ? 'office.kit.sending' : 'office.kit.working',
  );

  function take(file: File | null | undefined): void {
    if (file && !busy) onFile(file);
    // Or the same file, mended, could not be chosen again.
    reset.current?.();
  }

  return (
    <Paper
      p="lg"
      bd={`1px dashed var(${hovered ? '--mantine-color-green-text' : '--mantine-color-dimmed'})`}
      bg={hovered ? 'var(--mantine-color-green-light)' : undefined}
      onDragOver={event => {
        event.preventDefault();
        setHovered(true);
      }}
      onDragLeave={() => setHovered(false)}
      onDrop={event => {
        event.preventDefault();
        setHovered(false);
        take(event.dataTransfer.files[0]);
      }}
    >
      <Stack align="center" justify="center" ta="center" gap="xs" mih={110}>
        <FileUp size={28} />
        <Text size="sm" c="dimmed" role="status">
          {busy ? activity : hint}
        </Text>
        {busy ? (
          <Progress
            value={progress * 100}
            animated={progress >= 1}
            w="60%"
            aria-label={activity}
          />
        ) : (
          <FileButton accept={accept} onChange={take} resetRef={reset}>
            {props => (
              <Button variant="default" {...props}>
                {t('office.kit.chooseFile')}
              </Button>
            )}
          </FileButton>
        )}
      </Stack>
    </Paper>
  );
}
