// As much of a phone build as needs neither Xcode nor the Android SDK.
import assert from "node:assert/strict";
import { mkdtempSync, readdirSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import "./checkNativeProjects.js";
import { outputOf, root, run } from "./lib/run.js";

const app = join(root, "app");
const modules = join(root, "node_modules");
const folder = mkdtempSync(join(tmpdir(), "athlete-monitor-phones-"));
process.on("exit", () => rmSync(folder, { recursive: true }));

const ON_BOTH = [
  "@notifee/react-native",
  "@react-native-async-storage/async-storage",
  "@react-native-community/datetimepicker",
  "@react-native-community/netinfo",
  "@react-native-vector-icons/ionicons",
  "react-native-fs",
  "react-native-gesture-handler",
  "react-native-get-random-values",
  "react-native-keychain",
  "react-native-safe-area-context",
  "react-native-screens",
  "react-native-share",
  "react-native-svg",
];
const NATIVE_LIBRARIES = {
  android: ON_BOTH,
  ios: [...ON_BOTH, "@react-native-community/push-notification-ios"],
};

const checkAutolinking = (platform) => {
  const command = ["react-native", "config", "--platform", platform];
  const { dependencies, project } = JSON.parse(outputOf("npx", command, { cwd: app }));
  assert.equal(project[platform].sourceDir, join(app, platform));
  const linked = Object.values(dependencies).filter(({ platforms }) => platforms[platform]);
  assert.deepEqual(linked.map(({ name }) => name).sort(), NATIVE_LIBRARIES[platform].toSorted());
};

const checkCodegen = (platform) => {
  const output = join(folder, `codegen-${platform}`);
  const script = join(modules, "react-native/scripts/generate-codegen-artifacts.js");
  outputOf(process.execPath, [script, "-p", app, "-t", platform, "-o", output], { cwd: app });
  // The script reports a failure but ends well all the same.
  const generated = readdirSync(output, { recursive: true }).join("\n");
  for (const library of ["rnscreens", "rnsvg", "safeareacontext", "AsyncStorage"]) {
    assert.match(generated, new RegExp(library, "i"), `No ${platform} code for ${library}`);
  }
};

const hermesc = (...args) => {
  const binary = {
    linux: "linux64-bin/hermesc",
    darwin: "osx-bin/hermesc",
    win32: "win64-bin/hermesc.exe",
  };
  const path = join(modules, "hermes-compiler/hermesc", binary[process.platform]);
  // For Linux it is published as an x86-64 program only.
  if (process.platform === "linux" && process.arch !== "x64") run("qemu-x86_64", [path, ...args]);
  else run(path, args);
};

const checkBundle = (platform) => {
  const bundle = join(folder, `${platform}.js`);
  const options = [
    "--platform",
    platform,
    "--dev=false",
    "--minify=false",
    "--entry-file=index.js",
  ];
  outputOf(
    "npx",
    ["react-native", "bundle", ...options, "--bundle-output", bundle, "--assets-dest", folder],
    { cwd: app },
  );
  hermesc("-O", "-w", "-emit-binary", "-out", `${bundle}.hbc`, bundle);
  return statSync(`${bundle}.hbc`).size;
};

for (const platform of ["android", "ios"]) {
  checkAutolinking(platform);
  checkCodegen(platform);
  const megabytes = (checkBundle(platform) / 1e6).toFixed(1);
  console.log(`${platform}: linked, generated and compiled to ${megabytes} MB of Hermes bytecode`);
}
