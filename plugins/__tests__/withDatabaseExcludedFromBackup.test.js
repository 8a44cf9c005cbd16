import { execFileSync } from 'node:child_process';
import withDatabaseExcludedFromBackup from '../withDatabaseExcludedFromBackup';

/** The AppDelegate that the installed Expo SDK generates. */
const TEMPLATE = execFileSync(
  'tar',
  ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
  { encoding: 'utf8' },
);

async function applyPlugin(contents) {
  const { mods } = withDatabaseExcludedFromBackup({});
  const { modResults } = await mods.ios.appDelegate({ modRequest: {}, modResults: { contents } });
  return modResults.contents;
}

it('excludes the SQLite directory at launch, before React Native starts', async () => {
  expect(await applyPlugin(TEMPLATE)).toMatch(
    /didFinishLaunchingWithOptions[^}]*"SQLite"[^}]*isExcludedFromBackup = true.*startReactNative/s,
  );
});

it('keeps the rest of the template', async () => {
  const contents = await applyPlugin(TEMPLATE);

  expect(contents.replace(/\/\/ @generated begin.*@generated end.*?\n/s, '')).toBe(TEMPLATE);
});

it('changes nothing when applied a second time', async () => {
  const contents = await applyPlugin(TEMPLATE);

  expect(await applyPlugin(contents)).toBe(contents);
});

it('fails the build on an unrecognised AppDelegate', async () => {
  await expect(applyPlugin('class AppDelegate {}')).rejects.toThrow('Failed to match');
});
