import { foldText } from '@cad-gis-field/core/values';
import type { ProjectSummary } from '@/services/storage';

export type ProjectListItem =
  | { type: 'month'; key: string; date: string; count: number; open: boolean }
  | { type: 'project'; key: string; summary: ProjectSummary };

export function searchProjects(summaries: ProjectSummary[], query: string): ProjectSummary[] {
  const words = foldText(query).split(/\s+/);
  return summaries.filter(({ project: { name, crsEpsg, attributes } }) => {
    const text = foldText([name, `EPSG:${crsEpsg}`, ...Object.values(attributes)].join('\n'));
    return words.every((word) => text.includes(word));
  });
}

/** Puts a heading before each month of last change, and leaves out the projects of closed months. */
export function listByMonth(
  newestFirst: ProjectSummary[],
  isOpen: (month: string, position: number) => boolean,
): ProjectListItem[] {
  const months = new Map<string, ProjectSummary[]>();
  for (const summary of newestFirst) {
    const date = new Date(summary.project.updatedAt);
    const key = `${date.getFullYear()}-${date.getMonth() + 1}`;
    const month = months.get(key) ?? [];
    month.push(summary);
    months.set(key, month);
  }
  return [...months].flatMap(([key, summaries], position): ProjectListItem[] => {
    const open = isOpen(key, position);
    return [
      { type: 'month', key, date: summaries[0].project.updatedAt, count: summaries.length, open },
      ...(open ? summaries : []).map((summary) => ({
        type: 'project' as const,
        key: summary.project.id,
        summary,
      })),
    ];
  });
}
