import { getErrorMessage } from '../api/ApiError';
import { showFlash } from './FlashMessageHost';

export function showErrorFlash(error: unknown): void {
  showFlash(getErrorMessage(error), 'error');
}
