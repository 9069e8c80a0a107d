import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { shareCsv, sharePdf } from './exportFile';

// Files go to expo-file-system's own in-memory stand-in.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

beforeEach(() => {
  jest.resetAllMocks();
  // As documented: the PDF is saved in the cache under a name of the library's choosing.
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, '5f1c.pdf');
    file.write(`PDF of ${html}`);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

async function lastShared() {
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  const file = new File(uri);
  return { name: file.name, text: await file.text(), ...options };
}

test('shares a CSV as a local file, replacing an earlier export of that name', async () => {
  await shareCsv('Lot A points.csv', 'an earlier and longer export');
  await shareCsv('Lot A points.csv', '1,Işık');
  expect(await lastShared()).toMatchObject({
    name: 'Lot A points.csv',
    text: '1,Işık',
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('shares the printed PDF under its proper name, twice over', async () => {
  await sharePdf('Lot A points.pdf', 'first');
  await sharePdf('Lot A points.pdf', 'second');
  expect(await lastShared()).toMatchObject({
    name: 'Lot A points.pdf',
    text: 'PDF of second',
    mimeType: 'application/pdf',
  });
});

test('a failure to print or share reaches the caller', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('no printer service'));
  await expect(sharePdf('a.pdf', '')).rejects.toThrow('no printer service');
  expect(shareAsync).not.toHaveBeenCalled();

  jest.mocked(shareAsync).mockRejectedValue(new Error('already sharing'));
  await expect(shareCsv('a.csv', '')).rejects.toThrow('already sharing');
});
