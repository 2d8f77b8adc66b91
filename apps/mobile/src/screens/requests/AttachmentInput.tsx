import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldFrame, IconButton, Stack } from '../../components';
import type { AttachmentChoice } from '../../requesting/useAttachment';
import { pickPdf, pickPhoto } from '../../services/files';
import { AttachmentRow } from './AttachmentRow';
import { Pair } from '../../components/layout/Pair';

interface Props {
  choice: AttachmentChoice;
  required: boolean;
}

export function AttachmentInput({ choice, required }: Props): ReactElement {
  const { t } = useTranslation();
  const { value, error, pick, remove } = choice;
  return (
    <FieldFrame
      bare
      label={t(`requests.attachment.${required ? 'required' : 'optional'}`)}
      hint={t('requests.attachment.hint')}
      error={error}
    >
      {value ? (
        <Stack row gap={0}>
          <Stack grow>
            <AttachmentRow file={value} />
          </Stack>
          <IconButton
            icon={X}
            color="muted"
            label={t('requests.attachment.remove')}
            onPress={remove}
          />
        </Stack>
      ) : (
        <Pair>
          <Button
            compact
            variant="secondary"
            icon={ImageIcon}
            label={t('requests.attachment.photo')}
            onPress={() => pick(pickPhoto)}
          />
          <Button
            compact
            variant="secondary"
            icon={FileText}
            label={t('requests.attachment.pdf')}
            onPress={() => pick(pickPdf)}
          />
        </Pair>
      )}
    </FieldFrame>
  );
}
