import { clear, createStore, get, set } from 'idb-keyval';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../src/components/AppText';
import type {
  ReceiptDownload,
  ReceiptFileService,
  ReceiptViewerProps,
} from '../../src/services/receiptFiles';
import { openShareSheet } from './sharing';

const PDF_TYPE = 'application/pdf';
const DOWNLOAD_TIMEOUT_MS = 10_000;
const receiptStore = createStore('preboard-receipts-v1', 'files');

async function readFile(fileName: string): Promise<File> {
  const bytes = await get<ArrayBuffer>(fileName, receiptStore);
  if (!bytes) {
    throw new Error(`Receipt file ${fileName} is not stored`);
  }
  return new File([bytes], fileName, { type: PDF_TYPE });
}

async function downloadFile(
  fileName: string,
  { url, headers }: ReceiptDownload,
): Promise<void> {
  const response = await fetch(url, {
    headers,
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok || response.headers.get('content-type') !== PDF_TYPE) {
    throw new Error(
      `Receipt download returned status ${response.status} without a PDF`,
    );
  }
  await set(fileName, await response.arrayBuffer(), receiptStore);
}

async function shareFile(fileName: string): Promise<void> {
  const file = await readFile(fileName);
  if (navigator.canShare?.({ files: [file] })) {
    await openShareSheet({ files: [file] });
    return;
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function ReceiptViewer({ fileName, onError }: ReceiptViewerProps) {
  const [objectUrl, setObjectUrl] = useState<string>();
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const urlPromise = readFile(fileName).then(URL.createObjectURL);
    urlPromise.then(setObjectUrl, error => handleError(error));
    return () => {
      urlPromise.then(URL.revokeObjectURL, () => {});
    };
  }, [fileName]);

  if (!navigator.pdfViewerEnabled) {
    return (
      <AppText style={styles.hint}>
        This browser cannot show a PDF here. Use Share to save or open it.
      </AppText>
    );
  }
  return objectUrl ? (
    <iframe
      title="Receipt PDF"
      src={`${objectUrl}#toolbar=0&view=FitH`}
      style={frameStyle}
    />
  ) : null;
}

export const receiptFileService: ReceiptFileService = {
  hasFile: async fileName => (await get(fileName, receiptStore)) !== undefined,
  downloadFile,
  shareFile,
  deleteAllFiles: () => clear(receiptStore),
  Viewer: ReceiptViewer,
};

const frameStyle = { flex: 1, width: '100%', border: 0 };

const styles = StyleSheet.create({
  hint: { flex: 1, padding: 24, textAlign: 'center' },
});
