import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import type { SharingService } from '../../src/services/sharing';

export const sharingService: SharingService = {
  async copyText(text) {
    Clipboard.setString(text);
  },
  async shareLink({ title, url }) {
    // Android ignores the `url` field, so the link goes in the message.
    const { action } = await Share.share({ title, message: `${title} ${url}` });
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  },
};
