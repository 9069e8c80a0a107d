import { isObject } from './json';

const OGC_NAMES: Record<string, number> = { 84: 4326, 83: 4269, 27: 4267 };

/** The EPSG code in a `crs` member of the 2008 specification, or null where it names none. */
export function epsgOfCrsMember(crs: unknown): number | null {
  const properties = isObject(crs) && isObject(crs.properties) ? crs.properties : crs;
  const name = isObject(properties)
    ? (properties.name ?? properties.code ?? properties.urn ?? properties.href)
    : properties;
  if (typeof name !== 'string' && typeof name !== 'number') return null;
  const text = String(name).trim();
  const ogc = /\b(?:CRS|WGS)[: ]?(84|83|27)h?$/i.exec(text);
  if (ogc) return OGC_NAMES[ogc[1]];
  // Well-known text names the code of each of its parts, and the system's own comes last.
  const code = text.includes('[')
    ? /"EPSG", ?"?(\d{4,5})"?\]\s*\]$/.exec(text)
    : /(?:^|EPSG(?:\.xml)?\W+(?:\d{1,2}(?:\.\d+)*[:/])?)(\d{4,6})(?!\d)/i.exec(text);
  if (!code) return null;
  return code[1] === '900913' ? 3857 : Number(code[1]);
}
