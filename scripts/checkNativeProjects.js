// The first part of check:phones, which takes a second when run alone.
import { join } from "node:path";
import { tsImport } from "tsx/esm/api";
import { checkAndroidProject } from "./lib/androidProject.js";
import { checkIosProject } from "./lib/iosProject.js";
import { root } from "./lib/run.js";

const { phoneAppLink } = await tsImport("../domain/src/links.ts", import.meta.url);
const links = ["invite", "signIn"].map((kind) => {
  const { protocol, host } = new URL(phoneAppLink({ kind, secret: "", serverUrl: null }));
  return { scheme: protocol.slice(0, -1), host };
});

checkAndroidProject(join(root, "app/android"), links);
checkIosProject(join(root, "app/ios"), links);
console.log("android, ios: the projects parse, and declare what they must");
