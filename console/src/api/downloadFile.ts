import { client } from './client';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Saves the API's answer at `path` as `fileName`. A plain link cannot send the bearer token. */
export async function downloadFile(
  path: string,
  fileName: string,
  params?: object,
): Promise<void> {
  const { data } = await client.get<Blob>(path, {
    params,
    responseType: 'blob',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(data);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
