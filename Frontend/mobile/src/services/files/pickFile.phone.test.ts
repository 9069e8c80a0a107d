import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { pickFile } from './pickFile';
import { willPick } from './testing/picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('reads any slice of the picked file, and stops at its end', async () => {
  willPick('lot.csv', '0123456789');
  const file = await pickFile();
  const text = async (start, end) => String.fromCharCode(...(await file.read(start, end)));

  expect(file).toMatchObject({ name: 'lot.csv', size: 10 });
  expect([await text(6, 8), await text(0, 3), await text(8, 65536)]).toEqual(['67', '012', '89']);
  // Only a copy in the cache is sure to be readable at once, and is ours to delete.
  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ copyToCacheDirectory: true }),
  );
});

test("releasing deletes the picker's copy, and is harmless once it is gone", async () => {
  const uri = willPick('lot.csv', '1');
  const file = await pickFile();
  file.release();
  file.release();
  expect(new File(uri).exists).toBe(false);
});

test('closing the picker gives no file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile()).toBeUndefined();
});
