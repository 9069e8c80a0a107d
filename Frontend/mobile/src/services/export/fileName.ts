/** Short enough for a file system's 255 bytes in any script. */
const LONGEST_NAME = 50;

/** Keeps letters of every script, and drops what a path or a file URI would read as syntax. */
export function exportFileName(projectName: string, suffix: string): string {
  const words = projectName.replace(/[\p{Cc}\\/:*?"<>|%#[\]{}^`.\s]+/gu, ' ');
  const name = [...words].slice(0, LONGEST_NAME).join('').trim();
  return `${name} ${suffix}`.trim();
}
