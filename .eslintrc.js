// A layer may import only the layers after it.
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['repositories'],
  ['analytics'],
  ['models'],
  ['utils'],
];

const NATIVE_MODULES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-bootsplash',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-share',
];

const SOURCE_RESTRICTIONS = [
  { group: [...NATIVE_MODULES, '**/device/native/*'], message: 'Use DeviceServices.' },
  { group: ['**/dev/*', '**/test/*'], message: 'Release code cannot import dev/ or test/.' },
];

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          { name: 'lodash', message: 'Import lodash/<function>: Metro has no tree shaking.' },
          {
            name: 'd3-array',
            importNames: ['median', 'quantile'],
            message: 'Use quantileSorted: Float64Array.from reads an iterator as empty on Hermes.',
          },
        ],
        patterns: [...SOURCE_RESTRICTIONS, ...patterns],
      },
    ],
  };
}

const layerOverrides = LAYERS.slice(1).map((directories, index) => ({
  files: directories.map(directory => `src/${directory}/**`),
  rules: restrictImports({
    group: LAYERS.slice(0, index + 1).flatMap(layer => layer.map(name => `**/${name}/*`)),
    message: 'Imports point down the layers.',
  }),
}));

const SCREENS = [
  'Account',
  'ArchivedMetrics',
  'ChartSettings',
  'Combine',
  'EntryEditor',
  'Export',
  'Journal',
  'MetricDetail',
  'MetricEditor',
  'MetricList',
  'PresetGallery',
  'SavedWorkbooks',
  'Settings',
  'SignIn',
];

const screenOverrides = SCREENS.map(screen => ({
  files: [`src/screens/${screen}/**`],
  rules: restrictImports({
    group: SCREENS.filter(name => name !== screen).map(name => `**/${name}/*`),
    caseSensitive: true,
    message: 'Move code that two screens share to components/ or hooks/.',
  }),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/build/', '/coverage/', '/test-results/', '*.generated.ts'],
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.mjs', '*.mts'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/device/native/**'],
      rules: restrictImports(),
    },
    ...layerOverrides,
    ...screenOverrides,
  ],
};
