import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import {
  IMAGE_TOO_LARGE_MESSAGE,
  MAX_IMAGE_BYTES,
  type UploadedImage,
} from '../../../core/api/images';
import {
  type ColumnMapping,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  type MenuImport,
} from '../../../core/api/menuImport';
import type { Restaurant } from '../../../core/api/restaurants';
import { client } from './client';
import { downloadFile } from './downloadFile';
import { useCatalogMutation } from './menu';

const UPLOAD_TIMEOUT_MS = 90_000;

export const IMAGE_UPLOAD_KEY = ['imageUpload'];

/** The bytes are read once, so the import sends exactly what was previewed. */
export interface CsvFile {
  name: string;
  bytes: ArrayBuffer;
  readAt: number;
}

export async function readCsvFile(file: File): Promise<CsvFile> {
  if (file.size > MAX_IMPORT_BYTES) {
    throw new Error(
      `A menu file can be at most ${MAX_IMPORT_MEGABYTES} MB. Remove unused columns or split the file.`,
    );
  }
  return {
    name: file.name,
    bytes: await file.arrayBuffer(),
    readAt: Date.now(),
  };
}

function postCsvFile(
  restaurantId: string,
  file: CsvFile,
  mapping: ColumnMapping | undefined,
  preview: boolean,
) {
  return client.post<MenuImport>(
    `/partner/restaurants/${restaurantId}/menu/import`,
    file.bytes,
    {
      params: { preview, columns: mapping?.join(',') },
      headers: { 'Content-Type': 'text/csv' },
      timeout: UPLOAD_TIMEOUT_MS,
    },
  );
}

export function useImportPreview(
  restaurantId: string,
  file: CsvFile,
  mapping: ColumnMapping | undefined,
) {
  return useQuery({
    queryKey: ['importPreview', restaurantId, file.readAt, mapping],
    queryFn: async () =>
      (await postCsvFile(restaurantId, file, mapping, true)).data,
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
}

export function useImportMenu(restaurantId: string, file: CsvFile) {
  return useCatalogMutation(
    restaurantId,
    (mapping: ColumnMapping | undefined) =>
      postCsvFile(restaurantId, file, mapping, false),
  );
}

export function useExportMenu({ id, name }: Restaurant) {
  return useMutation({
    mutationFn: () =>
      downloadFile(
        `/partner/restaurants/${id}/menu/export`,
        `${name} menu.csv`,
      ),
  });
}

export function useUploadImage(restaurantId: string) {
  return useMutation({
    mutationKey: IMAGE_UPLOAD_KEY,
    async mutationFn(file: File) {
      if (file.size > MAX_IMAGE_BYTES) {
        throw new Error(IMAGE_TOO_LARGE_MESSAGE);
      }
      const { data } = await client.post<UploadedImage>(
        `/partner/restaurants/${restaurantId}/images`,
        file,
        {
          headers: { 'Content-Type': file.type || 'application/octet-stream' },
          timeout: UPLOAD_TIMEOUT_MS,
        },
      );
      return data.imageUrl;
    },
  });
}
