/** The changes that go in steps. The kinds and their steps are part of the stored format. */
export type TaskKind =
  | 'apply-held-scans'
  | 'check-scans'
  | 'decide-held-scans'
  | 'employee-import'
  | 'enter-requests'
  | 'fill-roster'
  | 'hand-over-reports'
  | 'import-scans'
  | 'map-pins'
  | 'move-flags'
  | 'queue-commands'
  | 'remedies'
  | 'reread-scans'
  | 'reroute-requests'
  | 'review-punches'
  | 'undo-scan-import';
