import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../ports/PdfView';

// The small print of an A1 drawing must become readable on a phone.
const MAX_SCALE = 12;
const FIT_WIDTH_POLICY = 0;

export function NativePdfView({ uri, onError }: PdfViewProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH_POLICY}
      maxScale={MAX_SCALE}
      trustAllCerts={false}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
