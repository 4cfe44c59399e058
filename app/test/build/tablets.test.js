// What can be checked of the tablet builds without Apple's or Google's tools.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { filesIn } from '../../../scripts/build/filesIn.js';
import { APP, expo, ROOT } from '../../../scripts/run.js';

const scratch = mkdtempSync(path.join(tmpdir(), 'bmf-tablets-'));
after(() => rmSync(scratch, { recursive: true }));

const read = (...parts) => readFileSync(path.join(scratch, ...parts), 'utf8');

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle exports, with none of the browser's twins`, () => {
    const output = path.join(scratch, `export-${platform}`);
    // Hermes ships no compiler for Linux on Arm.
    const flags = ['--no-bytecode', '--source-maps', `--output-dir=${output}`];
    expo(['export', `--platform=${platform}`, ...flags]);
    const { bundle } = JSON.parse(read(`export-${platform}/metadata.json`)).fileMetadata[platform];
    const { sources } = JSON.parse(read(`export-${platform}`, `${bundle}.map`));
    assert.ok(sources.some((source) => source.includes('/src/screens/')));
    const forBrowsers = /\/src\/.*\.web\.jsx?$|pdfjs-dist|react-native-web\//;
    assert.deepEqual(
      sources.filter((source) => forBrowsers.test(source)),
      [],
    );
  });
}

describe('the native projects', () => {
  const project = path.join(scratch, 'app');
  let manifest;
  let plist;

  before(() => {
    for (const name of ['package.json', 'app.config.js', 'assets']) {
      cpSync(path.join(APP, name), path.join(project, name), { recursive: true });
    }
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
    expo(['prebuild', '--no-install'], { cwd: project, env: { BMF_APP_ID: 'uk.example.field' } });
    manifest = read('app/android/app/src/main/AndroidManifest.xml');
    plist = read('app/ios/BuildingMaintenanceField/Info.plist').replace(/>\s+</g, '><');
  });

  test('Android asks only for the network, the camera and what the picker needs', () => {
    const { dependencies } = JSON.parse(read('app/package.json'));
    const libraryManifests = Object.keys(dependencies)
      .flatMap((name) => filesIn(path.join(ROOT, 'node_modules', name)))
      .filter((file) => file.endsWith(path.join('android/src/main/AndroidManifest.xml')))
      .map((file) => readFileSync(file, 'utf8'));
    // Gradle merges in each library's permissions, less those that the app removes.
    const tags = [manifest, ...libraryManifests].join().match(/<uses-permission[^>]*>/g);
    const nameOf = (tag) => /permission\.(\w+)/.exec(tag)[1];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
    const asked = new Set(tags.map(nameOf).filter((name) => !removed.includes(name)));
    assert.deepEqual([...asked].sort(), [
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('iOS explains the camera and the photo library, and asks for nothing else', () => {
    assert.deepEqual(plist.match(/NS\w+UsageDescription/g).sort(), [
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    assert.match(plist, /before and after photos of each seal/);
  });

  test('neither allows cleartext traffic, and Android keeps no cloud backup', () => {
    assert.match(manifest, /android:usesCleartextTraffic="false"/);
    assert.match(manifest, /android:allowBackup="false"/);
    assert.match(plist, /<key>NSAllowsArbitraryLoads<\/key><false\/>/);
    assert.match(plist, /<key>NSAllowsLocalNetworking<\/key><false\/>/);
  });

  test('both turn either way up', () => {
    assert.match(manifest, /android:screenOrientation="unspecified"/);
    const [onIpad] = /UISupportedInterfaceOrientations~ipad.*?<\/array>/.exec(plist);
    assert.match(onIpad, /Portrait<.*LandscapeLeft<.*LandscapeRight</);
  });

  test("the PDF viewer's copy of the C++ library cannot clash with React Native's", () => {
    assert.match(read('app/android/gradle.properties'), /pickFirsts=\*\*\/libc\+\+_shared\.so/);
  });

  test("they carry the firm's identifier, the icon and the splash screen", () => {
    assert.match(read('app/android/app/build.gradle'), /applicationId 'uk\.example\.field'/);
    const xcodeProject = read('app/ios/BuildingMaintenanceField.xcodeproj/project.pbxproj');
    assert.match(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?uk\.example\.field/);
    const files = ['android', 'ios'].flatMap((name) => filesIn(path.join(project, name))).join();
    for (const picture of ['ic_launcher_foreground', 'splashscreen_logo', 'App-Icon-1024']) {
      assert.ok(files.includes(picture), picture);
    }
  });
});
