const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycle', {}, { circular: true }),
    forbid(
      'rules-import-nothing-of-ours',
      { path: '^packages/rules/src' },
      { path: '^(apps|packages/(contract|client))' },
    ),
    forbid(
      'contract-imports-only-rules',
      { path: '^packages/contract/src' },
      { path: '^(apps|packages/client)' },
    ),
    forbid(
      'client-imports-no-app',
      { path: '^packages/client/src' },
      { path: '^apps' },
    ),
    forbid(
      'server-imports-no-client',
      { path: '^apps/server/src' },
      { path: '^packages/client' },
    ),
    forbid(
      'apps-stay-apart',
      { path: '^apps/([^/]+)/src' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
  ],
  options: {
    doNotFollow: 'node_modules',
    exclude: '/(test|dist|android|ios)/',
    tsPreCompilationDeps: true,
  },
};
