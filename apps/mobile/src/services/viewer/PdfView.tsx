import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { FileViewProps } from './types';

export function PdfView({ file, label, onError }: FileViewProps): JSX.Element {
  return (
    <View accessibilityLabel={label} style={styles.fill}>
      <Pdf
        source={{ uri: file.uri, cache: false }}
        // The library's default accepts any certificate.
        trustAllCerts={false}
        onError={onError}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
