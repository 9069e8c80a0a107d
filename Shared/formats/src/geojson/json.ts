export type JsonObject = Record<string, unknown>;

export const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isUnsafe = (value: unknown): boolean =>
  typeof value === 'number' && Math.abs(value) > Number.MAX_SAFE_INTEGER;

/** A string, to be passed over; a long whole number; Python's NaN; a comma before a bracket. */
const AWKWARD = /"(?:[^"\\]|\\.)*"|:\s*(\d{16,})(?=\s*[,}])|(NaN|-?Infinity)|,(?=\s*[}\]])/g;

function mend(json: string): string {
  return json.replace(AWKWARD, (token, digits?: string, notFinite?: string) => {
    if (digits) return `:"${digits}"`;
    if (notFinite) return 'null';
    return token === ',' ? '' : token;
  });
}

function tryParse(json: string): JsonObject | undefined {
  try {
    return JSON.parse(json) as JsonObject;
  } catch {
    return undefined;
  }
}

/** Keeps every digit of a number that is too long for a double, as cadastral keys can be. */
export function parseObject(json: string): JsonObject | undefined {
  const object = tryParse(json);
  const properties = isObject(object?.properties) ? Object.values(object.properties) : [];
  const isExact = object && !isUnsafe(object.id) && !properties.some(isUnsafe);
  return isExact ? object : tryParse(mend(json));
}
