import { shareAsync } from 'expo-sharing';
import { receiptFileService } from '../../../platform/phone/receiptFiles';
import { fetchResponse, files } from '../support/fileSystemMock';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../support/fileSystemMock').fileSystemMock,
);

const RECEIPT_PATH = '/documents/receipts/receipt.pdf';

function downloadReceipt(statusCode, body) {
  fetchResponse.mockReturnValue({ statusCode, body });
  return receiptFileService.downloadFile('receipt.pdf', {
    url: 'https://preboard.test/receipt.pdf',
    headers: {},
  });
}

beforeEach(async () => {
  files.clear();
  await downloadReceipt(200, '%PDF-first');
});

test('a new download replaces the stored receipt', async () => {
  await downloadReceipt(200, '%PDF-second');
  expect([...files]).toEqual([[RECEIPT_PATH, '%PDF-second']]);
});

test.each([
  ['a Wi-Fi login page', 200, '<html>'],
  ['a server error', 500, ''],
])('%s leaves the stored receipt intact', async (_name, statusCode, body) => {
  await expect(downloadReceipt(statusCode, body)).rejects.toThrow(
    'without the signature',
  );
  expect([...files]).toEqual([[RECEIPT_PATH, '%PDF-first']]);
});

test('sharing hands the stored file to the share sheet', async () => {
  await receiptFileService.shareFile('receipt.pdf');
  expect(shareAsync.mock.calls[0][0]).toBe(`file://${RECEIPT_PATH}`);
});

test('deleteAllFiles removes the stored receipts', async () => {
  await receiptFileService.deleteAllFiles();
  expect(await receiptFileService.hasFile('receipt.pdf')).toBe(false);
});
