import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { shareFile } from '../share';
import type { FileViewProps } from './types';

/** A browser that draws no PDF, such as Android's Chrome, shows the button. */
export function PdfView({ file, label: name }: FileViewProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <object title={name} data={file.uri} type={file.type} style={{ flex: 1 }}>
      <Button
        variant="secondary"
        label={t('phone.saveToRead', { name })}
        onPress={() => shareFile({ ...file, name })}
      />
    </object>
  );
}
