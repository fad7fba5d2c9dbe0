export interface SharingService {
  copyText(text: string): Promise<void>;
  /** Opens the share sheet, or copies the link where the platform has none. */
  shareLink(link: {
    title: string;
    url: string;
  }): Promise<'shared' | 'copied' | 'dismissed'>;
}
