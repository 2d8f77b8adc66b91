import type { JSX } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { PDF_TYPE } from '../files/types';
import { PdfView } from './PdfView';
import type { FileViewProps } from './types';

export type * from './types';

export function FileView({ style, ...props }: FileViewProps): JSX.Element {
  const { file, label, onError } = props;
  return (
    <View style={[styles.fill, style]}>
      {file.type === PDF_TYPE ? (
        <PdfView {...props} />
      ) : (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri: file.uri }}
          resizeMode="contain"
          onError={onError}
          style={styles.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
