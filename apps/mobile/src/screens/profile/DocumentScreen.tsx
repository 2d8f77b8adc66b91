import { useWrite } from '@attendance/client';
import { documentCalls } from '@attendance/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  Page,
  QueryState,
  confirm,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useStoredFile } from '../../services/downloads';
import { shareFile } from '../../services/share';
import { FileView } from '../../services/viewer';

export function DocumentScreen({
  route,
  navigation,
}: ScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  const { id, name, fileRef } = route.params.document;
  const [unreadable, setUnreadable] = useState(false);
  const stored = useStoredFile(fileRef, name);
  const remove = useWrite(documentCalls.remove, {
    onSuccess: () => navigation.goBack(),
  });

  const askToDelete = (): Promise<boolean> =>
    confirm({
      title: t('people.documents.deleteTitle', { name }),
      message: t('people.documents.deleteText'),
      confirmLabel: t('common.delete'),
      danger: true,
      action: () => remove.mutateAsync({ params: { id } }),
    });

  const actions = (
    <>
      {stored.data && (
        <IconButton
          icon={Share}
          label={t('people.documents.share')}
          onPress={() => shareFile(stored.data)}
        />
      )}
      <IconButton
        icon={Trash}
        label={t('common.delete')}
        onPress={askToDelete}
      />
    </>
  );
  return (
    <Page title={name} actions={actions} scroll={false}>
      <QueryState query={stored}>
        {file =>
          unreadable ? (
            <EmptyState
              icon={FileText}
              title={t('people.documents.unreadable')}
            />
          ) : (
            <FileView
              file={file}
              label={name}
              onError={() => setUnreadable(true)}
            />
          )
        }
      </QueryState>
    </Page>
  );
}
