import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { colours } from '@/constants/colours';
import { space } from '@/constants/layout';
import type { PdfView } from '@/lib/ports/pdf-view';

export const NativePdfView: PdfView = ({ uri, zoom, onError }) => (
  <Pdf
    source={{ uri }}
    // It is only ever given local files, but its default would trust any certificate.
    trustAllCerts={false}
    scale={zoom}
    maxScale={5}
    spacing={space.sm}
    onError={onError}
    style={styles.pages}
  />
);

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: colours.tonal } });
