import { useNewId, useWrite } from '@attendance/client';
import { documentCalls } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorBanner,
  Input,
  BottomSheet,
  toast,
} from '../../components';
import { discardFile, toUpload, type PickedFile } from '../../services/files';

interface Props {
  file: PickedFile;
  onClose(): void;
}

/** Names a picked file and sends it. After a failure it stays, so that one tap tries again. */
export function UploadSheet({ file, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const id = useNewId();
  const [name, setName] = useState(file.name);
  const [progress, setProgress] = useState(0);
  const upload = useWrite(documentCalls.upload, {
    onProgress: setProgress,
    onSuccess() {
      toast(t('common.saved'));
      close();
    },
  });

  function close(): void {
    void discardFile(file);
    onClose();
  }

  function send(): void {
    setProgress(0);
    toUpload(file).then(
      ready => upload.mutate({ body: { id, name }, files: { file: ready } }),
      () => toast(t('requests.attachment.failed'), 'bad'),
    );
  }

  const label = upload.isPending
    ? t('people.documents.uploading', { percent: Math.round(progress * 100) })
    : t('people.documents.upload');
  return (
    <BottomSheet
      title={t('people.documents.add')}
      onClose={close}
      footer={
        <>
          <ErrorBanner error={upload.error} />
          <Button label={label} busy={upload.isPending} onPress={send} />
        </>
      }
    >
      <Input
        label={t('people.documents.name')}
        value={name}
        onChange={setName}
        maxLength={200}
        selectTextOnFocus
      />
    </BottomSheet>
  );
}
