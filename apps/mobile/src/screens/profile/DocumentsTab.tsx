import { useLanguage, useRead } from '@attendance/client';
import { MAX_DOCUMENTS, documentCalls, say } from '@attendance/contract';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  QueryState,
  Row,
  Stack,
  Text,
} from '../../components';
import { useDates } from '../../hooks/useDates';
import { useStack } from '../../navigation/routes';
import { pickPdf, pickPhoto, type PickResult } from '../../services/files';
import { UploadSheet } from './UploadSheet';

export function DocumentsTab(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dates = useDates();
  const stack = useStack();
  const [pick, setPick] = useState<PickResult>();
  const documents = useRead(documentCalls.list, {
    query: { limit: MAX_DOCUMENTS },
  });

  const sizeOf = (bytes: number): string =>
    bytes < 1024 ** 2
      ? `${Math.ceil(bytes / 1024)} KB`
      : say(['{{size}} MB', '{{size}} MB'], language, {
          size: Number((bytes / 1024 ** 2).toFixed(1)),
        });

  return (
    <>
      <QueryState query={documents}>
        {({ items }) => (
          <Stack>
            <Stack gap={0}>
              {items.length === 0 && (
                <EmptyState
                  icon={FileText}
                  title={t('people.documents.empty')}
                />
              )}
              {items.map(document => (
                <Row
                  key={document.id}
                  icon={
                    document.mime.startsWith('image/') ? ImageIcon : FileText
                  }
                  title={document.name}
                  subtitle={`${dates.dayOf(document.uploadedAt)} · ${sizeOf(document.sizeBytes)}`}
                  onPress={() => stack.navigate('Document', { document })}
                />
              ))}
            </Stack>
            {pick &&
              pick.status !== 'picked' &&
              pick.status !== 'cancelled' && (
                <Banner
                  tone="bad"
                  message={t(`requests.attachment.${pick.status}`)}
                />
              )}
            <Stack row wrap>
              <Button
                compact
                variant="secondary"
                icon={ImageIcon}
                label={t('requests.attachment.photo')}
                onPress={() => pickPhoto().then(setPick)}
                style={styles.button}
              />
              <Button
                compact
                variant="secondary"
                icon={FileText}
                label={t('requests.attachment.pdf')}
                onPress={() => pickPdf().then(setPick)}
                style={styles.button}
              />
            </Stack>
            <Text variant="caption" color="muted">
              {t('people.documents.hint')}
            </Text>
          </Stack>
        )}
      </QueryState>
      {pick?.status === 'picked' && (
        <UploadSheet file={pick.file} onClose={() => setPick(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
