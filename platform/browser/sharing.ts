import type { SharingService } from '../../src/services/sharing';

export async function openShareSheet(
  data: ShareData,
): Promise<'shared' | 'dismissed'> {
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') {
      return 'dismissed';
    }
    throw error;
  }
}

export const sharingService: SharingService = {
  copyText: text => navigator.clipboard.writeText(text),
  async shareLink(link) {
    if (navigator.canShare?.(link)) {
      return openShareSheet(link);
    }
    await navigator.clipboard.writeText(link.url);
    return 'copied';
  },
};
