import type { StoredFile } from '@attendance/contract';
import { useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Loading,
  QueryState,
  Row,
  BottomSheet,
} from '../../components';
import { isPicked, type Attachment } from '../../requesting/useAttachment';
import { useStoredFile } from '../../services/downloads';
import { uriOf, type PickedFile } from '../../services/files';
import { FileView } from '../../services/viewer';
import { sizes } from '../../themes/theme';

/** A file's name, which opens it. */
export function AttachmentRow({ file }: { file: Attachment }): ReactElement {
  const [open, setOpen] = useState(false);
  const type = isPicked(file) ? file.type : file.mime;
  return (
    <>
      <Row
        icon={type === 'application/pdf' ? FileText : ImageIcon}
        title={file.name}
        subtitle={`${Math.ceil(file.sizeBytes / 1024)} KB`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <BottomSheet
          title={file.name}
          scroll={false}
          onClose={() => setOpen(false)}
        >
          {isPicked(file) ? (
            <PickedView file={file} />
          ) : (
            <StoredView file={file} />
          )}
        </BottomSheet>
      )}
    </>
  );
}

function PickedView({ file }: { file: PickedFile }): ReactElement {
  const { data: uri, isError } = useQuery({
    queryKey: ['picked', file.path],
    queryFn: () => uriOf(file),
  });
  if (isError) return <Unreadable />;
  return uri ? <Contents {...file} uri={uri} /> : <Loading />;
}

function StoredView({ file }: { file: StoredFile }): ReactElement {
  return (
    <QueryState query={useStoredFile(file.fileRef, file.name)}>
      {local => <Contents {...local} />}
    </QueryState>
  );
}

function Contents({
  name,
  uri,
  type,
}: {
  name: string;
  uri: string;
  type: string;
}): ReactElement {
  const [failed, setFailed] = useState(false);
  if (failed) return <Unreadable />;
  return (
    <FileView
      file={{ uri, type }}
      label={name}
      style={styles.contents}
      onError={() => setFailed(true)}
    />
  );
}

function Unreadable(): ReactElement {
  const { t } = useTranslation();
  return <Banner tone="bad" message={t('requests.attachment.unreadable')} />;
}

const styles = StyleSheet.create({ contents: { flex: 1, margin: sizes.gap } });
