import * as FileSystem from '@dr.pogodin/react-native-fs';

const DOWNLOAD_TIMEOUT_MS = 10_000;
const HEADER_LENGTH = 8;

interface FileDownload {
  url: string;
  headers?: Record<string, string>;
  directory: string;
  fileName: string;
  /** Text in the first bytes of every file of the expected type, such as "%PDF-". */
  signature: string;
}

export async function deleteIfPresent(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

/** Writes the file only after a complete one of the expected type has arrived. */
export async function downloadVerifiedFile({
  url,
  headers,
  directory,
  fileName,
  signature,
}: FileDownload): Promise<void> {
  const filePath = `${directory}/${fileName}`;
  const temporaryPath = `${filePath}.download`;
  await FileSystem.mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  try {
    const { statusCode } = await FileSystem.downloadFile({
      fromUrl: url,
      toFile: temporaryPath,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
    }).promise;
    // A Wi-Fi login page also answers 200.
    const hasSignature =
      statusCode === 200 &&
      (
        await FileSystem.read(temporaryPath, HEADER_LENGTH, 0, 'ascii')
      ).includes(signature);
    if (!hasSignature) {
      throw new Error(
        `Download of ${fileName} returned status ${statusCode} without the signature "${signature}"`,
      );
    }
    await deleteIfPresent(filePath);
    await FileSystem.moveFile(temporaryPath, filePath);
  } finally {
    await deleteIfPresent(temporaryPath);
  }
}
