import type { JSX } from 'react';
import type { FileViewProps } from './types';

export function PdfView({ file, label }: FileViewProps): JSX.Element {
  return <iframe title={label} src={file.uri} style={{ flex: 1, border: 0 }} />;
}
