// What the iOS project must declare. Only its property lists and project file are parsed: of the
// Swift and Ruby, this sees no more than that a name is there.
import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { parse as parsePlist } from "plist";
import xcode from "xcode";

const NAME = "AthleteMonitor";
/** Xcode 27 builds for nothing older. */
const LOWEST_IOS = 15;

/** The parser leaves a string's quotes on. */
const unquote = (value) => String(value).replace(/^"(.*)"$/, "$1");

const readTarget = (folder) => {
  const { objects } = xcode.project(join(folder, `${NAME}.xcodeproj/project.pbxproj`)).parseSync()
    .hash.project;
  const target = Object.values(objects.PBXNativeTarget).find(({ name }) => name === NAME);
  assert.ok(target, `The Xcode project has no target ${NAME}`);

  const pathOf = ({ value, comment }) => {
    const file = objects.PBXFileReference[objects.PBXBuildFile[value]?.fileRef];
    assert.ok(file, `The Xcode project has no file for ${comment}`);
    return unquote(file.path);
  };
  const filesIn = (phases) =>
    target.buildPhases.flatMap(({ value }) => phases[value]?.files ?? []).map(pathOf);
  const { buildConfigurations } = objects.XCConfigurationList[target.buildConfigurationList];
  return {
    sources: filesIn(objects.PBXSourcesBuildPhase),
    resources: filesIn(objects.PBXResourcesBuildPhase),
    configurations: buildConfigurations.map(({ value }) => objects.XCBuildConfiguration[value]),
  };
};

const checkFiles = (folder, { sources, resources }) => {
  const onDisk = readdirSync(join(folder, NAME), { recursive: true }).map(
    (file) => `${NAME}/${file.replaceAll("\\", "/")}`,
  );
  for (const file of onDisk.filter((path) => path.endsWith(".swift"))) {
    assert.ok(sources.includes(file), `${file} is not compiled by the target`);
  }
  for (const file of onDisk.filter((path) => /\.(xcprivacy|xcassets|storyboard)$/.test(path))) {
    assert.ok(resources.includes(file), `${file} is not among the target's resources`);
  }
  for (const file of [...sources, ...resources]) {
    assert.ok(onDisk.includes(file), `The target names ${file}, which does not exist`);
  }
};

const checkScene = (info, swift) => {
  const scenes = info.UIApplicationSceneManifest;
  assert.ok(scenes, "Info.plist has no scene manifest, without which iOS 27 ends the app");
  assert.ok(!scenes.UIApplicationSupportsMultipleScenes, "The app has one window, so one scene");
  const [scene] = scenes.UISceneConfigurations?.UIWindowSceneSessionRoleApplication ?? [];
  const [, name] = /^\$\(PRODUCT_MODULE_NAME\)\.(\w+)$/.exec(scene?.UISceneDelegateClassName) ?? [];
  assert.ok(name, "The scene manifest names no delegate in the app's module");
  const declaration = new RegExp(`class ${name}:[^{]*\\bUIWindowSceneDelegate\\b`);
  const delegate = swift.find((text) => declaration.test(text));
  assert.ok(delegate, `No Swift file of the target declares the scene delegate ${name}`);
  for (const call of [
    "startReactNative(",
    "launchOptions[.url]",
    "RCTLinkingManager.application(",
  ]) {
    assert.ok(delegate.includes(call), `${name} has no ${call}`);
  }
};

const checkPushes = (swift) => {
  const has = (text) => swift.some((file) => file.includes(text));
  assert.ok(
    has("UNUserNotificationCenter.current().delegate = ") && has("willPresent notification:"),
    "No notification delegate shows the server's push while the app is in front",
  );
  assert.ok(!has("didReceive response:"), "A delegate that takes taps hides them from notifee");
};

const checkInfo = (info, { resources }, links) => {
  const schemes = (info.CFBundleURLTypes ?? []).flatMap((type) => type.CFBundleURLSchemes);
  for (const { scheme } of links) {
    assert.ok(schemes.includes(scheme), `Info.plist does not claim ${scheme}: links`);
  }
  assert.ok(
    resources.includes(`${NAME}/${info.UILaunchStoryboardName}.storyboard`),
    "Info.plist names no launch screen of the target",
  );
  assert.ok(
    info.UIViewControllerBasedStatusBarAppearance !== false,
    "The status bar follows the theme only if view controllers decide its style",
  );
  assert.ok(info.UIAppFonts?.includes("Ionicons.ttf"), "Info.plist does not load the icon font");
  assert.ok(info.NSPhotoLibraryUsageDescription, "The App Store needs the Photos usage text");
  assert.ok(
    !info.NSAppTransportSecurity?.NSAllowsArbitraryLoads,
    "Info.plist allows plain HTTP to any host",
  );
};

/** Throws at the first declaration that is missing or wrong. */
export const checkIosProject = (folder, links) => {
  const read = (file) => readFileSync(join(folder, file), "utf8");
  const target = readTarget(folder);
  checkFiles(folder, target);
  checkPushes(target.sources.map(read));

  for (const { name, buildSettings } of target.configurations) {
    const fileOf = (setting) => {
      const file = unquote(buildSettings[setting]);
      assert.ok(existsSync(join(folder, file)), `${name}: ${setting} names no file`);
      return read(file);
    };
    const info = parsePlist(fileOf("INFOPLIST_FILE"));
    checkScene(info, target.sources.map(read));
    checkInfo(info, target, links);
    const entitlements = parsePlist(fileOf("CODE_SIGN_ENTITLEMENTS"));
    assert.ok(entitlements["aps-environment"], `${name}: the push entitlement is missing`);
    assert.ok(
      fileOf("SWIFT_OBJC_BRIDGING_HEADER").includes("RNCPushNotificationIOS.h"),
      `${name}: the bridging header does not import the push library`,
    );
    assert.ok(
      parseFloat(unquote(buildSettings.IPHONEOS_DEPLOYMENT_TARGET)) >= LOWEST_IOS,
      `${name}: the deployment target is not iOS ${LOWEST_IOS} or later`,
    );
  }

  const privacy = parsePlist(read(`${NAME}/PrivacyInfo.xcprivacy`));
  assert.ok(privacy.NSPrivacyAccessedAPITypes?.length, "The privacy manifest gives no API reasons");
  assert.ok(
    /post_install.*pods_project\.targets.*'IPHONEOS_DEPLOYMENT_TARGET'\] = /s.test(read("Podfile")),
    "The Podfile does not raise every pod target in post_install",
  );
};
