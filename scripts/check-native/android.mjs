import assert from 'node:assert/strict';
import { parse } from 'node:path';
import {
  assertHas,
  assertNone,
  filesUnder,
  readCode,
  readText,
  readXml,
} from './files.mjs';
import {
  APP_ID,
  DISPLAY_NAME,
  MODULE_NAME,
  URL_SCHEME,
  VERSION,
} from './identity.mjs';

const MAIN = 'android/app/src/main';
const APP_GRADLE = 'android/app/build.gradle';
const PROPERTIES = 'android/gradle.properties';
const TRANSPORT = 'com.google.android.datatransport.runtime';

export const appManifest = () =>
  readXml(`${MAIN}/AndroidManifest.xml`).manifest[0];
const application = () => appManifest().application[0];
const activity = () => application().activity[0];
export const namesOf = (elements = []) =>
  elements.map(element => element['android:name']);
export const isRemoved = element => element['tools:node'] === 'remove';

function networkRules(sourceSet) {
  const path = `android/app/src/${sourceSet}/res/xml/network_security_config.xml`;
  return readXml(path)['network-security-config'][0];
}

/** Such as `xml/data_extraction_rules` and `color/background`. */
function definedResources() {
  return filesUnder(`${MAIN}/res`, /\.(xml|png)$/).flatMap(path => {
    const kind = path.split('/').at(-2).split('-')[0];
    return kind === 'values'
      ? Object.entries(readXml(path).resources[0]).flatMap(([tag, elements]) =>
          elements.map(({ name }) => `${tag}/${name}`),
        )
      : [`${kind}/${parse(path).name}`];
  });
}

export const androidChecks = {
  'names and version agree with app.json and package.json'() {
    assertHas(
      APP_GRADLE,
      `applicationId "${APP_ID}"`,
      `versionName "${VERSION}"`,
    );
    assertHas(`${MAIN}/res/values/strings.xml`, `>${DISPLAY_NAME}<`);
  },

  'MainActivity starts the app and restores its screens'() {
    const path = `${MAIN}/java/${APP_ID.replaceAll('.', '/')}/MainActivity.kt`;
    assertHas(path, `"${MODULE_NAME}"`, 'setTheme(R.style.AppTheme)');
    assert.match(
      readCode(path),
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  },

  'no record reaches a backup or another phone'() {
    assert.equal(application()['android:allowBackup'], 'false');
    assert.equal(
      application()['android:dataExtractionRules'],
      '@xml/data_extraction_rules',
    );
    const [rules] = readXml(`${MAIN}/res/xml/data_extraction_rules.xml`)[
      'data-extraction-rules'
    ];
    for (const route of ['cloud-backup', 'device-transfer']) {
      assert.deepEqual(
        rules[route][0].exclude.map(({ domain, path }) => `${domain} ${path}`),
        ['root .', 'database .', 'file .', 'sharedpref .', 'external .'],
      );
    }
  },

  "plain http reaches only the developer's machine, and only in debug"() {
    assert.equal(
      application()['android:networkSecurityConfig'],
      '@xml/network_security_config',
    );
    const refused = { 'base-config': [{ cleartextTrafficPermitted: 'false' }] };
    assert.deepEqual(networkRules('main'), refused);
    const { 'domain-config': exceptions, ...rest } = networkRules('debug');
    assert.deepEqual(rest, refused);
    assert.deepEqual(
      exceptions.flatMap(({ domain }) => domain.map(host => host['#text'])),
      ['127.0.0.1', 'localhost', '10.0.2.2'],
    );
  },

  'a release is never signed with the debug key'() {
    const [, release] = /buildTypes \{.*?release \{(.*?)\}/s.exec(
      readCode(APP_GRADLE),
    );
    assert.match(release, /signingConfigs\.release : null/);
    assert.doesNotMatch(release, /debug/);
    assertHas(APP_GRADLE, 'findProperty("BARIATRIC_KEYSTORE")');
    assert.deepEqual(filesUnder('android/app', /\.(jks|keystore|p12)$/), [
      'android/app/debug.keystore',
    ]);
  },

  'the window is portrait, edge to edge, and told of the keyboard'() {
    assert.equal(activity()['android:screenOrientation'], 'portrait');
    assert.equal(activity()['android:windowSoftInputMode'], 'adjustResize');
    assertHas(PROPERTIES, 'edgeToEdgeEnabled=true');
  },

  'links open the running app, and mail apps are visible'() {
    const schemes = parents =>
      parents.flatMap(({ data = [] }) =>
        data.map(each => each['android:scheme']),
      );
    assert.equal(activity()['android:launchMode'], 'singleTask');
    assert.deepEqual(schemes(activity()['intent-filter']), [URL_SCHEME]);
    assert.deepEqual(schemes(appManifest().queries[0].intent), ['mailto']);
  },

  'the scanner is bundled, and a camera is not required'() {
    assertHas(PROPERTIES, 'VisionCamera_enableCodeScanner=true');
    const optional = appManifest()['uses-feature'].filter(
      feature => feature['android:required'] === 'false',
    );
    assert.deepEqual(namesOf(optional), [
      'android.hardware.camera',
      'android.hardware.camera.autofocus',
    ]);
  },

  "ML Kit's metrics transport is removed"() {
    const { service, receiver } = application();
    assert.deepEqual(namesOf([...service, ...receiver].filter(isRemoved)), [
      `${TRANSPORT}.backends.TransportBackendDiscovery`,
      `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
      `${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
    ]);
  },

  "Gradle can find Mapbox's SDK"() {
    assertHas(
      'android/build.gradle',
      'https://api.mapbox.com/downloads/v2/releases/maven',
    );
  },

  'every resource that is named exists'() {
    const named = filesUnder(MAIN, /\.xml$/)
      .flatMap(path => readText(path).match(/(?<=[">]@)\w+\/\w+/g) ?? [])
      // AppCompat supplies these.
      .filter(resource => !resource.includes('/abc_'));
    // The notifier names its icon from JavaScript.
    named.push('drawable/ic_notification');
    const defined = definedResources();
    assertNone(named.filter(resource => !defined.includes(resource)));
  },
};
