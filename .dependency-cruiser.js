const DEVICE_LIBRARIES =
  'node_modules/(@op-engineering|expo-(audio|camera|crypto|document-picker|file-system|keep-awake|localization|sharing|speech|video))/';

const rule = (name, from, to) => ({ name, severity: 'error', from, to });

/** A folder of src/ may import only itself and the folders named. */
const layer = (folder, below) =>
  rule(
    `${folder}-imports-only-what-is-below-it`,
    { path: `^src/${folder}/` },
    { path: '^src/', pathNot: `^src/(${[folder, ...below].join('|')})/` },
  );

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true }),
    rule('no-stand-ins-in-the-app', { path: '^(src/|index)' }, { path: '^(dev|test|bench)/' }),
    rule(
      'only-entries-import-adapters',
      { path: '^src/', pathNot: '^src/phone/' },
      { path: '^src/phone/' },
    ),
    rule(
      'only-adapters-import-device-libraries',
      { pathNot: '^src/phone/' },
      { path: DEVICE_LIBRARIES },
    ),
    rule('ports-are-types', { path: '^src/device/' }, { dependencyTypesNot: ['type-only'] }),
    rule(
      'no-react-below-the-screens',
      { path: '^src/(domain|store|session)/' },
      { path: 'node_modules/(@types/)?(react|expo)' },
    ),
    layer('domain', []),
    layer('device', ['domain']),
    layer('phone', ['device']),
    layer('store', ['domain', 'device']),
    layer('session', ['domain', 'device', 'store']),
    layer('i18n', ['domain', 'session']),
    layer('ui', ['domain']),
    layer('shell', ['domain', 'device', 'store', 'session', 'i18n', 'ui']),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/dist' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
