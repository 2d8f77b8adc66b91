const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const SERVER = '^apps/server/src';
const LAYERS = [
  'platform',
  'organisation',
  'days',
  'features',
  'workflows',
  'entry',
];

const layerRules = LAYERS.slice(0, -1).map((layer, index) =>
  forbid(
    `${layer}-imports-only-layers-below`,
    { path: `${SERVER}/${layer}/` },
    { path: `${SERVER}/(${LAYERS.slice(index + 1).join('|')})/` },
  ),
);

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
    ...layerRules,
    forbid(
      'steps-stay-frozen',
      { path: `${SERVER}/platform/migrations/(format-|changes)` },
      { path: `^packages/|${SERVER}/platform/schema/(?!columns)` },
    ),
    forbid(
      'server-files-lie-in-a-layer',
      {},
      { path: SERVER, pathNot: `${SERVER}/(${LAYERS.join('|')})/` },
    ),
    forbid(
      'features-stay-apart',
      { path: `${SERVER}/features/(?!requests/)([^/]+)/` },
      { path: `${SERVER}/features/`, pathNot: `${SERVER}/features/$1/` },
    ),
    forbid(
      'requests-import-only-clocking',
      { path: `${SERVER}/features/requests/` },
      { path: `${SERVER}/features/(?!requests/|clocking/)` },
    ),
  ],
  options: {
    doNotFollow: 'node_modules',
    exclude: '/(test|dist|android|ios)/',
    tsPreCompilationDeps: true,
  },
};
