import { useQuery } from '@tanstack/react-query';
import type { Order } from '../../core/api/orders';
import { formatIsoDate } from '../../core/time';
import { createOfflineError } from '../api/ApiError';
import { useConnectionStore } from '../connection/connectionState';
import { useServices } from '../context/ServicesContext';
import { queryKeys } from './queryKeys';

/** Pickup codes repeat over time, so the name uses the start of the order's id. */
function buildReceiptFileName(order: Order): string {
  const date = formatIsoDate(order.createdAt, order.restaurant.timezone);
  return `preboard-receipt-${date}-${order.id.slice(0, 8)}.pdf`;
}

/** Saves the order's current PDF and resolves to its file name. If that fails, an earlier copy is used. */
export function useReceiptFile(order: Order) {
  const { api, receiptFiles } = useServices();

  async function saveReceiptFile(): Promise<string> {
    const fileName = buildReceiptFileName(order);
    const hasSavedCopy = await receiptFiles.hasFile(fileName);
    try {
      if (useConnectionStore.getState().isOffline) {
        throw createOfflineError();
      }
      await receiptFiles.downloadFile(
        fileName,
        api.buildReceiptDownload(order.id),
      );
    } catch (error) {
      if (!hasSavedCopy) {
        throw error;
      }
    }
    return fileName;
  }

  return useQuery({
    queryKey: queryKeys.receiptFile(order.id, order.version),
    queryFn: saveReceiptFile,
    // The share sheet may be reading the file when the app regains focus.
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
}
