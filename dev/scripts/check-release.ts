// Asserts that the release configuration keeps data on the device, and that the bundles from
// `npm run build` contain only production code. It needs no native SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'plugins', 'assets'];
const BLOCKED_PERMISSIONS = [
  'INTERNET',
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];
const GRANTED_PERMISSIONS = ['MODIFY_AUDIO_SETTINGS', 'SCHEDULE_EXACT_ALARM', 'VIBRATE'];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

/** Generates the native projects in a temporary directory, and returns a reader of their files. */
function generateNativeProjects(buildType: 'debug' | undefined): (filePath: string) => string {
  const directory = mkdtempSync(path.join(tmpdir(), 'plankline-prebuild-'));
  after(() => rmSync(directory, { recursive: true }));
  for (const input of PREBUILD_INPUTS)
    cpSync(input, path.join(directory, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'prebuild',
      '--no-install',
      '--template',
      require.resolve('expo/template.tgz'),
    ],
    {
      cwd: directory,
      env: { ...process.env, CI: 'true', PLANKLINE_BUILD: buildType },
      stdio: 'pipe',
    },
  );
  return (filePath) => readFileSync(path.join(directory, filePath), 'utf8');
}

/** A removed permission is also stripped from the manifests of libraries when they are merged. */
function listPermissions(manifest: string, kind: 'granted' | 'removed'): string[] {
  return [
    ...manifest.matchAll(
      /<uses-permission android:name="(?:android\.permission\.)?([^"]+)"([^>]*)>/g,
    ),
  ]
    .filter(
      ([, , attributes = '']) =>
        attributes.includes('tools:node="remove"') === (kind === 'removed'),
    )
    .map(([, name = '']) => name)
    .sort();
}

function listBundleSources(platform: string): string[] {
  const directory = `dist/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

describe('the default native configuration', () => {
  const readFile = generateNativeProjects(undefined);

  for (const permission of BLOCKED_PERMISSIONS) {
    it(`removes ${permission}`, () => {
      assert.ok(listPermissions(readFile(MANIFEST_PATH), 'removed').includes(permission));
    });
  }

  it('declares only the expected Android permissions', () => {
    assert.deepEqual(listPermissions(readFile(MANIFEST_PATH), 'granted'), GRANTED_PERMISSIONS);
  });

  it('turns Android backup off', () => {
    assert.match(readFile(MANIFEST_PATH), /android:allowBackup="false"/);
  });

  it('has no push entitlement', () => {
    assert.doesNotMatch(readFile('ios/Plankline/Plankline.entitlements'), /aps-environment/);
  });

  it('has no microphone usage and no background mode on iOS', () => {
    assert.doesNotMatch(readFile('ios/Plankline/Info.plist'), /NSMicrophone|UIBackgroundModes/);
  });

  it('excludes the database from iOS backups', () => {
    assert.match(readFile('ios/Plankline/AppDelegate.swift'), /isExcludedFromBackup = true/);
  });
});

describe('the debug configuration', () => {
  const readFile = generateNativeProjects('debug');

  it('grants INTERNET for Metro', () => {
    assert.ok(listPermissions(readFile(MANIFEST_PATH), 'granted').includes('INTERNET'));
  });
});

for (const platform of ['ios', 'android']) {
  it(`the ${platform} bundle has the production entry and nothing from dev/, test/ or e2e/`, () => {
    const sources = listBundleSources(platform);

    assert.ok(sources.includes('/index.tsx'));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|e2e)\//.test(source)),
      [],
    );
  });
}
