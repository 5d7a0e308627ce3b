import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const MOBILE_DIRECTORY = path.join(__dirname, '../..');
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const MAIN_ACTIVITY_PATH = 'src/main/java/org/bhunadi/app/MainActivity.kt';
const PREBUILD_COMMAND = 'prebuild --platform android --no-install';

// Prebuild replaces android/ and edits package.json, so it runs on a copy of the project.
const projectDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'bhunadi-prebuild-'),
);

const runExpo = (command: string, env = {}) =>
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...command.split(' ')],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        // Jest sets NODE_ENV, and Expo derives it from the command only if it is unset.
        NODE_ENV: undefined,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...env,
      },
      stdio: 'pipe',
    },
  );

const runAutolinking = (command: string) =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [
        require.resolve('expo/bin/autolinking'),
        command,
        '--platform',
        'android',
        '--json',
      ],
      {
        cwd: MOBILE_DIRECTORY,
        encoding: 'utf8',
      },
    ),
  );

/** Returns a file of the generated app module with its whitespace collapsed. */
const readAppFile = (relativePath: string) =>
  fs
    .readFileSync(
      path.join(projectDirectory, 'android/app', relativePath),
      'utf8',
    )
    .replace(/\s+/g, ' ');

const readLibraryManifests = () => {
  const expoProjects = runAutolinking('resolve').modules.flatMap(
    module => module.projects,
  );
  const reactNativeProjects = Object.values(
    runAutolinking('react-native-config').dependencies,
  ).map(dependency => dependency.platforms.android);
  return [...expoProjects, ...reactNativeProjects]
    .map(({sourceDir}) => path.join(sourceDir, MANIFEST_PATH))
    .filter(manifestPath => fs.existsSync(manifestPath))
    .map(manifestPath => fs.readFileSync(manifestPath, 'utf8'));
};

/** Returns the uses-permission elements by name, merged as Gradle does: the app's manifest overrides the libraries'. */
const mergePermissions = () => {
  const manifests = [
    ...readLibraryManifests(),
    readAppFile(MANIFEST_PATH),
  ].join('');
  const elements = new Map<string, string>();
  for (const [element, name] of manifests.matchAll(
    /<uses-permission[^>]*permission\.(\w+)"[^>]*>/g,
  )) {
    if (element.includes('tools:node="remove"')) {
      elements.delete(name);
    } else {
      elements.set(name, element);
    }
  }
  return elements;
};

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    fs.cpSync(
      path.join(MOBILE_DIRECTORY, name),
      path.join(projectDirectory, name),
      {recursive: true},
    );
  }
  fs.symlinkSync(
    path.join(MOBILE_DIRECTORY, '../node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(PREBUILD_COMMAND);
});

afterAll(() => fs.rmSync(projectDirectory, {recursive: true}));

describe('manifest', () => {
  test('has only the permissions that the app uses', () => {
    expect([...mergePermissions().keys()].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('allows scanning without location on Android 12 and newer', () => {
    expect(mergePermissions().get('BLUETOOTH_SCAN')).toContain(
      'neverForLocation',
    );
  });

  test.each([
    ['enables predictive back', 'android:enableOnBackInvokedCallback="true"'],
    ['locks the orientation', 'android:screenOrientation="portrait"'],
    ['disables cloud backup', 'android:allowBackup="false"'],
    [
      'restricts device transfer',
      'android:dataExtractionRules="@xml/secure_store_data_extraction_rules"',
    ],
    ['disables over-the-air updates', 'updates.ENABLED" android:value="false"'],
  ])('%s', (_name, expectedAttribute) => {
    expect(readAppFile(MANIFEST_PATH)).toContain(expectedAttribute);
  });

  test('does not allow cleartext traffic', () => {
    expect(readAppFile(MANIFEST_PATH)).not.toContain('usesCleartextTraffic');
  });
});

describe('MainActivity', () => {
  test('imports the callback class', () => {
    expect(readAppFile(MAIN_ACTIVITY_PATH)).toContain(
      'import androidx.activity.OnBackPressedCallback',
    );
  });

  test('registers the back callback on API 33 to 35', () => {
    expect(readAppFile(MAIN_ACTIVITY_PATH)).toContain(
      'super.onCreate(null) if (Build.VERSION.SDK_INT in 33..35) { onBackPressedDispatcher.addCallback(this, backCallback) }',
    );
  });

  test('forwards a back event to React Native with the callback disabled', () => {
    expect(readAppFile(MAIN_ACTIVITY_PATH)).toContain(
      'isEnabled = false this@MainActivity.onBackPressed() isEnabled = true',
    );
  });

  test('disables the callback for the default action, so back on the root screen does not loop', () => {
    expect(readAppFile(MAIN_ACTIVITY_PATH)).toContain(
      'backCallback.isEnabled = false super.invokeDefaultOnBackPressed() backCallback.isEnabled = true } }',
    );
  });

  test('is unchanged by a second prebuild', () => {
    const expectedSource = readAppFile(MAIN_ACTIVITY_PATH);
    runExpo(`${PREBUILD_COMMAND} --no-clean`);
    expect(readAppFile(MAIN_ACTIVITY_PATH)).toBe(expectedSource);
  });
});

test('the native theme is light', () => {
  expect(readAppFile('src/main/res/values/styles.xml')).toContain(
    'name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar"',
  );
});

// Below 36, Android 16 has no back callback. From 37, the Bluetooth library does not detect a closed socket.
test('the target SDK is 36', () => {
  const reactNativeDirectory = path.dirname(
    require.resolve('react-native/package.json'),
  );
  const versions = fs.readFileSync(
    path.join(reactNativeDirectory, 'gradle/libs.versions.toml'),
    'utf8',
  );
  expect(versions).toContain('targetSdk = "36"');
});

describe('release', () => {
  test('is not signed with the debug key', () => {
    expect(readAppFile('build.gradle')).toMatch(
      /release \{[^}]*signingConfig = null/,
    );
  });

  test.each(['', 'http://api.example.org'])(
    'bundling rejects the API URL %j',
    url => {
      const bundleRelease = () =>
        runExpo(
          'export:embed --platform android --dev false --entry-file index.ts --bundle-output index.bundle',
          {EXPO_PUBLIC_API_URL: url},
        );
      expect(bundleRelease).toThrow('EXPO_PUBLIC_API_URL must');
    },
  );
});
