import type { RequestFields, StoredFile } from '@attendance/contract';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickResult, PickedFile } from '../services/files';
import { releaseCopy } from './drafts';

/** A file on this phone, or one that the server holds. */
export type Attachment = PickedFile | StoredFile;

export interface AttachmentChoice {
  value: Attachment | null;
  /** Why the last pick failed. The earlier file then stays. */
  error: string | undefined;
  pick(picker: () => Promise<PickResult>): Promise<void>;
  remove(): void;
}

export function isPicked(file: Attachment | null): file is PickedFile {
  return file !== null && 'path' in file;
}

/** The fields with a stored attachment's reference, or beside the file that is yet to be uploaded. */
export function withAttachment(
  fields: RequestFields,
  file: Attachment | null,
): { fields: RequestFields; file: PickedFile | null } {
  return isPicked(file)
    ? { fields: { ...fields, attachmentRef: null }, file }
    : {
        fields: { ...fields, attachmentRef: file?.fileRef ?? null },
        file: null,
      };
}

/** A form's attachment. When the form closes, the copies that no draft needs are deleted. */
export function useAttachment(initial: Attachment | null): AttachmentChoice {
  const { t } = useTranslation();
  const [value, setValue] = useState(initial);
  const [error, setError] = useState<string>();
  const { current: copies } = useRef([initial].filter(isPicked));

  useEffect(() => () => copies.forEach(releaseCopy), [copies]);

  return {
    value,
    error,
    async pick(picker) {
      const result = await picker();
      if (result.status === 'picked') {
        copies.push(result.file);
        setValue(result.file);
        setError(undefined);
      } else if (result.status !== 'cancelled') {
        setError(t(`requests.attachment.${result.status}`));
      }
    },
    remove() {
      setValue(null);
      setError(undefined);
    },
  };
}
