import { sourceOfBytes } from '../../reader';

export const fileOf = (name: string, contents: string | number[] | Uint8Array) => ({
  name,
  ...sourceOfBytes(
    typeof contents === 'string' ? new TextEncoder().encode(contents) : Uint8Array.from(contents),
  ),
});
