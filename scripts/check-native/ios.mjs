import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import plist from 'plist';
import {
  absolute,
  assertHas,
  assertNone,
  exists,
  filesUnder,
  readJson,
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

const APP = `ios/${MODULE_NAME}`;
const CATALOG = `${APP}/Images.xcassets`;
const PNG_COLOUR_TYPE_AT = 25;
const PNG_OPAQUE_RGB = 2;

const info = () => plist.parse(readText(`${APP}/Info.plist`));
const privacy = () => plist.parse(readText(`${APP}/PrivacyInfo.xcprivacy`));
const project = () => readText(`${APP}.xcodeproj/project.pbxproj`);

/** The distinct values of a build setting across Debug and Release. */
function setting(name) {
  const matches = project().matchAll(
    new RegExp(`\\b${name} = "?(.*?)"?;`, 'g'),
  );
  return [...new Set([...matches].map(([, value]) => value))];
}

export const iosChecks = {
  'names and version agree with app.json and package.json'() {
    assert.deepEqual(setting('PRODUCT_BUNDLE_IDENTIFIER'), [APP_ID]);
    assert.deepEqual(setting('MARKETING_VERSION'), [VERSION]);
    assert.equal(info().CFBundleDisplayName, DISPLAY_NAME);
  },

  'a scene starts the app'() {
    const { UISceneConfigurations } = info().UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    assert.equal(
      scene.UISceneDelegateClassName,
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
    assertHas(
      `${APP}/SceneDelegate.swift`,
      'UIWindow(windowScene: windowScene)',
      `withModuleName: "${MODULE_NAME}"`,
    );
  },

  'links reach the app, running or not, and mail apps are visible'() {
    assert.deepEqual(
      info().CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes),
      [URL_SCHEME],
    );
    assertHas(
      `${APP}/SceneDelegate.swift`,
      'launchOptions[.url] = url',
      'RCTLinkingManager.application(',
    );
    assert.deepEqual(info().LSApplicationQueriesSchemes, ['mailto']);
  },

  'the Xcode project builds every source and resource'() {
    const text = project();
    const built = filesUnder(APP, /\.(swift|storyboard|xcassets|xcprivacy)$/);
    assertNone(
      built.filter(
        path =>
          !new RegExp(`${basename(path)} in (Sources|Resources) \\*/,`).test(
            text,
          ),
      ),
    );
    const ids = new Set(text.match(/\b[0-9A-F]{24}\b/g));
    assertNone(
      [...ids].filter(
        id => !new RegExp(`^\\t\\t${id}( /\\*.*?\\*/)? = \\{`, 'm').test(text),
      ),
    );
  },

  'purpose strings cover what the libraries link, and nothing else'() {
    const purposes = Object.entries(info()).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    assert.deepEqual(purposes.map(([key]) => key).sort(), [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    assertNone(purposes.filter(([, text]) => !/^\w.{30,}\.$/.test(text)));
  },

  'it is portrait, has no background work, and keeps its files private'() {
    assert.deepEqual(info().UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
    ]);
    assertNone(
      ['UIBackgroundModes', 'UIFileSharingEnabled'].filter(
        key => key in info(),
      ),
    );
  },

  'plain http is refused beyond the local network'() {
    assert.deepEqual(info().NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  },

  'the privacy manifest declares the account and no tracking'() {
    assert.equal(privacy().NSPrivacyTracking, false);
    assert.deepEqual(
      privacy().NSPrivacyCollectedDataTypes.map(
        type => type.NSPrivacyCollectedDataType,
      ),
      ['EmailAddress', 'UserID'].map(
        type => `NSPrivacyCollectedDataType${type}`,
      ),
    );
  },

  'the privacy manifest gives a reason for each restricted API'() {
    const explained = privacy().NSPrivacyAccessedAPITypes.filter(
      api => api.NSPrivacyAccessedAPITypeReasons.length > 0,
    );
    // react-native-fs reads disk space and has no manifest of its own.
    assert.deepEqual(
      explained.map(api => api.NSPrivacyAccessedAPIType).sort(),
      ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'].map(
        category => `NSPrivacyAccessedAPICategory${category}`,
      ),
    );
  },

  "the Podfile has Mapbox's hooks and no camera location"() {
    assertHas(
      'ios/Podfile',
      '$RNMapboxMaps.pre_install(installer)',
      '$RNMapboxMaps.post_install(installer)',
      '$VCEnableLocation = false',
    );
  },

  'the icon is opaque, and every listed picture exists'() {
    const icon = readFileSync(
      absolute(`${CATALOG}/AppIcon.appiconset/icon.png`),
    );
    assert.equal(icon[PNG_COLOUR_TYPE_AT], PNG_OPAQUE_RGB);
    const pictures = filesUnder(CATALOG, /Contents\.json$/).flatMap(path =>
      (readJson(path).images ?? []).map(
        ({ filename }) => `${dirname(path)}/${filename}`,
      ),
    );
    assertNone(pictures.filter(path => !exists(path)));
  },

  'the launch screen has its picture, and a colour for dark mode'() {
    const [storyboard] = readXml(
      `${APP}/${info().UILaunchStoryboardName}.storyboard`,
    ).document;
    const [{ image, namedColor }] = storyboard.resources;
    assert.ok(exists(`${CATALOG}/${image[0].name}.imageset`));
    const { colors } = readJson(
      `${CATALOG}/${namedColor[0].name}.colorset/Contents.json`,
    );
    assert.deepEqual(
      colors.map(({ appearances }) => appearances?.[0].value),
      [undefined, 'dark'],
    );
  },
};
