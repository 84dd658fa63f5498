import { runInNewContext } from 'node:vm';

import { beforeAll, describe, expect, test } from 'vitest';

import { exportBundle } from './expo-cli';

const RELEASE_PATH_PATTERN = /^\/(mobile|core\/src|node_modules)\/|^\0polyfill:/;
const TEST_CODE_PATTERN = /\.test\.tsx?$|@whichdoor\/(dev|test|bench)|@testing-library|\/jest[/-]/;
const STRING_LITERAL_PATTERN = /"[^"\n]*"|'[^'\n]*'/g;

/** Returns NativeWind's compiled rule for each class that is named in a component's strings. */
function getUsedStyleRules(modules, stylesheet) {
  const words = modules
    .filter(({ filePath }) => filePath.startsWith('/mobile/src/') && filePath.endsWith('.tsx'))
    .flatMap(({ source }) => source.match(STRING_LITERAL_PATTERN) ?? [])
    .flatMap((literal) => literal.slice(1, -1).split(' '));
  return Object.entries(stylesheet.rules)
    .filter(([className]) => words.includes(className))
    .map(([className, rule]) => ({ className, ...rule }));
}

// The platforms are exported in sequence, because they share NativeWind's cache directory.
describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundle;
  let filePaths;
  let stylesheet;

  beforeAll(async () => {
    bundle = await exportBundle(platform);
    filePaths = bundle.modules.map(({ filePath }) => filePath);
    const compiledCss = bundle.modules.find(({ filePath }) =>
      filePath.endsWith(`/.cache/${platform}.js`),
    );
    stylesheet = runInNewContext(compiledCss.source);
  });

  test('contains the routes, the Expo device services and core', () => {
    expect(filePaths).toContain('/mobile/src/app/_layout.tsx');
    expect(filePaths).toContain('/mobile/src/device/expo/services.ts');
    expect(filePaths).toContain('/core/src/limits.ts');
  });

  test('contains no module from dev, test, bench or server', () => {
    expect(filePaths.filter((filePath) => !RELEASE_PATH_PATTERN.test(filePath))).toEqual([]);
  });

  test('contains no test file or test library', () => {
    expect(filePaths.filter((filePath) => TEST_CODE_PATTERN.test(filePath))).toEqual([]);
  });

  test('contains no font except Ionicons and four weights of Inter', () => {
    expect(bundle.assetNames.filter((name) => /\.[ot]tf$/.test(name)).sort()).toEqual([
      'Inter_400Regular.ttf',
      'Inter_600SemiBold.ttf',
      'Inter_700Bold.ttf',
      'Inter_800ExtraBold.ttf',
      'Ionicons.ttf',
    ]);
  });

  test('uses no class that NativeWind cannot compile for a phone', () => {
    const rules = getUsedStyleRules(bundle.modules, stylesheet);
    const isVendorPrefix = ({ property }) => property.startsWith('-');
    const unsupportedRules = rules.filter(({ warnings = [] }) => !warnings.every(isVendorPrefix));

    expect(rules.map(({ className }) => className)).toContain('flex-1');
    expect(unsupportedRules.map(({ className }) => className)).toEqual([]);
  });

  test('uses no class that remounts its component when it is toggled', () => {
    const remountingRules = getUsedStyleRules(bundle.modules, stylesheet).filter(
      (rule) => rule.variables || rule.animation || rule.container || rule.active,
    );
    expect(remountingRules.map(({ className }) => className)).toEqual([]);
  });

  test('defines each color variable for both color schemes', () => {
    const variables = Object.entries(stylesheet.rootVariables);

    expect(variables.length).toBeGreaterThan(0);
    expect(variables.filter(([, { light, dark }]) => !light || !dark)).toEqual([]);
  });
});
