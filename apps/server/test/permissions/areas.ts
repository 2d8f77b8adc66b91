/**
 * Each file in `areas/` tells the suite about one area's calls, with any of:
 * `open` (calls that need no sign-in), `forManager` (calls by a report's record id),
 * `adminForManagers` (calls under /admin/ that are not HR's alone), `samples` (values by field name),
 * and `records(ours)`, which stores more records and gives `{ byPath, byField }`.
 */
export const AREAS = Object.values(
  import.meta.glob('./areas/*.ts', { eager: true }),
);

export const listed = (list: string) => AREAS.flatMap(area => area[list] ?? []);
