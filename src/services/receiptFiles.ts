import type { ComponentType } from 'react';

export interface ReceiptDownload {
  url: string;
  headers: Record<string, string>;
}

export interface ReceiptViewerProps {
  fileName: string;
  onError(error: Error): void;
}

/** Receipt PDFs stored on the device, so that they open offline. */
export interface ReceiptFileService {
  hasFile(fileName: string): Promise<boolean>;
  /** Replaces a stored file only after a complete PDF has arrived. */
  downloadFile(fileName: string, download: ReceiptDownload): Promise<void>;
  shareFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
  Viewer: ComponentType<ReceiptViewerProps>;
}
