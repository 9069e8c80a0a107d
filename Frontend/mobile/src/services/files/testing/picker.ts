import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

let picked = 0;

/**
 * The mocked picker's next answer, as documented: a copy in the cache under another name, and
 * perhaps no size. The copy is in expo-file-system's own in-memory stand-in.
 */
export function willPick(name: string, contents: string | Uint8Array) {
  const copy = new File(Paths.cache, `picked-${picked++}`);
  copy.write(contents);
  const assets = [{ name, uri: copy.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  return copy.uri;
}
