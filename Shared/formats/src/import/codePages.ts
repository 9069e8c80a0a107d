import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** The languages for which Windows saves plain text in each code page. */
const LANGUAGES = {
  'windows-1252': '',
  'windows-1250': 'bs cs hr hu pl ro sk sl sq',
  'windows-1251': 'be bg kk ky mk mn ru sr tg uk',
  'windows-1253': 'el',
  'windows-1254': 'az tr uz',
  'windows-1255': 'he',
  'windows-1256': 'ar fa ur',
  'windows-1257': 'et lt lv',
  'windows-1258': 'vi',
  'windows-874': 'th',
};

export type CodePage = keyof typeof LANGUAGES;
export const CODE_PAGES = Object.keys(LANGUAGES) as CodePage[];

export const codePageOf = (language: string): CodePage =>
  CODE_PAGES.find((page) => LANGUAGES[page].split(' ').includes(language)) ?? 'windows-1252';

export const wordsIn = (samples: Uint8Array[], codePage: CodePage): string[] =>
  samples.map((bytes) => legacyHookDecode(bytes, codePage));
