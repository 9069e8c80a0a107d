import { describe, expect, it } from 'vitest';
import { sourceOfBytes } from '../reader';
import { readText } from '.';

async function read(bytes, options = {}) {
  let text = '';
  const { questions } = await readText(
    sourceOfBytes(new Uint8Array(bytes)),
    { answers: {}, pace: async () => {}, ...options },
    (piece) => void (text += piece),
  );
  return { text, questions };
}

describe('readText', () => {
  const text = 'P1;Grün;Şile 😀;Межа\n';

  it.each([5, 8, 13, 1000])('reads UTF-8 and UTF-16 in slices of %i bytes', async (sliceBytes) => {
    const marked = `\uFEFF${text}`;
    const files = [
      Buffer.from(text),
      Buffer.from(marked),
      Buffer.from(marked, 'utf16le'),
      Buffer.from(marked, 'utf16le').swap16(),
    ];
    for (const file of files) {
      expect(await read(file, { sliceBytes })).toEqual({ text, questions: [] });
    }
  });

  it.each([4, 5, 6, 1000])('asks where UTF-8 fails, in slices of %i', async (sliceBytes) => {
    const result = await read(Buffer.from('1;Pré;café', 'latin1'), { sliceBytes });
    expect(result.text).toBe('1;Pré;café');
    expect(result.questions).toMatchObject([{ value: 'windows-1252', settled: false }]);
  });

  it('shows the affected words, and takes the answer', async () => {
    const bytes = Buffer.from('1,\xdeile,2', 'latin1');
    const samples = [new Uint8Array([0xde, 0x69, 0x6c, 0x65])];
    expect(await read(bytes, { answers: { encoding: 'windows-1254' } })).toEqual({
      text: '1,Şile,2',
      questions: [{ topic: 'encoding', value: 'windows-1254', settled: true, samples }],
    });
  });

  it('follows a declared encoding, unless a byte-order mark says otherwise', async () => {
    const declared = 'windows-1250';
    expect(await read([0xf5], { declared })).toEqual({ text: 'ő', questions: [] });
    expect((await read(Buffer.from('\uFEFFő'), { declared })).text).toBe('ő');
  });

  it('refuses text that its encoding cannot hold', async () => {
    await expect(read([0xff, 0xfe, 0x41])).rejects.toThrow('cannot be read as utf-16le');
    await expect(read([0xe9], { answers: { encoding: 'nonsense' } })).rejects.toThrow('nonsense');
  });
});
