// What the Android project must declare. Gradle would merge the libraries' manifests into this one.
import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join, parse } from "node:path";
import { DOMParser, onWarningStopParsing } from "@xmldom/xmldom";

const PERMISSIONS = [
  "INTERNET",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "SCHEDULE_EXACT_ALARM",
];
/** Libraries ask for these, and Google Play asks an app to justify them. */
const REMOVED_PERMISSIONS = [
  "READ_EXTERNAL_STORAGE",
  "USE_FULL_SCREEN_INTENT",
  "WRITE_EXTERNAL_STORAGE",
];

const readXml = (path) =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    readFileSync(path, "utf8"),
    "text/xml",
  );
const all = (parent, tag) => Array.from(parent.getElementsByTagName(tag));
const android = (element, name) => element.getAttribute(`android:${name}`);
const names = (parent, tag) => all(parent, tag).map((element) => android(element, "name"));

const checkPermissions = (manifest) => {
  const listed = (isRemoved) =>
    all(manifest, "uses-permission")
      .filter((element) => (element.getAttribute("tools:node") === "remove") === isRemoved)
      .map((element) => android(element, "name").replace("android.permission.", ""))
      .sort();
  assert.deepEqual(listed(false), PERMISSIONS, `The manifest must ask for just ${PERMISSIONS}`);
  assert.deepEqual(listed(true), REMOVED_PERMISSIONS, `It must remove ${REMOVED_PERMISSIONS}`);
};

const checkActivity = (activity, links) => {
  const filtersFor = (action, ...categories) =>
    all(activity, "intent-filter").filter(
      (filter) =>
        names(filter, "action").includes(`android.intent.action.${action}`) &&
        categories.every((one) =>
          names(filter, "category").includes(`android.intent.category.${one}`),
        ),
    );
  assert.ok(filtersFor("MAIN", "LAUNCHER").length > 0, "The activity is not in the launcher");
  const claimed = filtersFor("VIEW", "DEFAULT", "BROWSABLE")
    .flatMap((filter) => all(filter, "data"))
    .map((data) => `${android(data, "scheme")}://${android(data, "host")}`);
  for (const link of links.map(({ scheme, host }) => `${scheme}://${host}`)) {
    assert.ok(claimed.includes(link), `The activity does not open ${link} from a browser`);
  }
  assert.equal(android(activity, "exported"), "true", "The activity is not exported");
  assert.equal(android(activity, "launchMode"), "singleTask", "A link would start a second app");
};

/** As `@type/name`: each file of a folder, and each named value. */
const resourcesIn = (res) =>
  readdirSync(res).flatMap((folder) => {
    const [type] = folder.split("-");
    return readdirSync(join(res, folder)).flatMap((file) => {
      if (type !== "values") return `@${type}/${parse(file).name}`;
      const values = all(readXml(join(res, folder, file)), "*");
      return values.map((value) => `@${value.tagName}/${value.getAttribute("name")}`);
    });
  });

const checkResources = (manifest, res) => {
  const named = all(manifest, "*")
    .flatMap((element) => Array.from(element.attributes, ({ value }) => value))
    .filter((value) => value.startsWith("@"));
  const resources = resourcesIn(res);
  // The reminder names its icon from JavaScript.
  for (const resource of [...named, "@drawable/ic_notification"]) {
    assert.ok(resources.includes(resource), `${resource} does not exist`);
  }
};

/** Throws at the first declaration that is missing or wrong. */
export const checkAndroidProject = (folder, links) => {
  const read = (file) => readFileSync(join(folder, file), "utf8");
  const main = join(folder, "app/src/main");
  const manifest = readXml(join(main, "AndroidManifest.xml"));
  const [application] = all(manifest, "application");
  const [activity] = all(manifest, "activity");
  assert.ok(application && activity, "The manifest has no activity");
  checkPermissions(manifest);
  checkActivity(activity, links);
  checkResources(manifest, join(main, "res"));

  const [, namespace] = /namespace "(.+)"/.exec(read("app/build.gradle")) ?? [];
  for (const element of [application, activity]) {
    const name = `${namespace}${android(element, "name")}`;
    const file = join(main, "java", `${name.replaceAll(".", "/")}.kt`);
    assert.ok(existsSync(file), `The manifest's ${element.tagName} ${name} has no Kotlin file`);
  }

  assert.equal(android(application, "allowBackup"), "false", "Health data would be backed up");
  for (const rules of ["dataExtractionRules", "networkSecurityConfig"]) {
    assert.ok(android(application, rules), `The manifest has no ${rules}`);
  }
  assert.ok(
    /^edgeToEdgeEnabled=true$/m.test(read("gradle.properties")),
    "The screens and dropdowns are placed for an app that is drawn edge to edge",
  );
};
