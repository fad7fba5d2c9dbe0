import * as FileSystem from '@dr.pogodin/react-native-fs';
import { shareAsync } from 'expo-sharing';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { palette } from '../../core/palette';
import type {
  ReceiptFileService,
  ReceiptViewerProps,
} from '../../src/services/receiptFiles';
import { deleteIfPresent, downloadVerifiedFile } from './fileDownload';

const RECEIPTS_DIRECTORY = `${FileSystem.DocumentDirectoryPath}/receipts`;
const PDF_SIGNATURE = '%PDF-';

function getFilePath(fileName: string): string {
  return `${RECEIPTS_DIRECTORY}/${fileName}`;
}

function ReceiptViewer({ fileName, onError }: ReceiptViewerProps) {
  return (
    <Pdf
      source={{ uri: `file://${getFilePath(fileName)}` }}
      trustAllCerts={false}
      onError={() => onError(new Error(`Cannot render ${fileName}`))}
      style={styles.viewer}
    />
  );
}

export const receiptFileService: ReceiptFileService = {
  hasFile: fileName => FileSystem.exists(getFilePath(fileName)),
  downloadFile: (fileName, download) =>
    downloadVerifiedFile({
      ...download,
      directory: RECEIPTS_DIRECTORY,
      fileName,
      signature: PDF_SIGNATURE,
    }),
  shareFile: fileName =>
    shareAsync(`file://${getFilePath(fileName)}`, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    }),
  deleteAllFiles: () => deleteIfPresent(RECEIPTS_DIRECTORY),
  Viewer: ReceiptViewer,
};

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: palette.page },
});
