import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import * as fs from "node:fs";
import { delimiter, join } from "node:path";
import { expect, onTestFinished } from "vitest";
import { root as project } from "../../../scripts/lib/run.js";
import { waitUntil } from "../support/waitUntil";
import { COMMAND } from "./command";
import { scratchFolder } from "./scratch";

export const DEPLOY = join(project, "deploy");

export const hasProgram = (name: string) =>
  process.env.PATH.split(delimiter).some((folder) => fs.existsSync(join(folder, name)));

/** The shell commands under one heading of the manual. */
const commandsUnder = (heading: string) => {
  const manual = fs.readFileSync(join(project, "docs/self-hosting.md"), "utf8");
  const section = manual.split(/^#+ /m).find((text) => text.startsWith(`${heading}\n`));
  return /```sh\n([^]*?)```/.exec(section)[1].trim().split("\n");
};

/** Everything runs as the test's own user, and `npm` only says where the package is. */
const standIns = (root: string) => `
  sudo() { if [ "$1" = -u ]; then shift 2; fi; "$@"; }
  useradd() { :; }
  npm() { echo "${root}/node_modules"; }
  install() { local words="$*"; command install \${words/-[og] athlete-monitor /}; }`;

/**
 * A machine whose /etc and /var lie in a temporary folder, with the package installed. Its
 * `systemctl` runs a unit's ExecStart with nothing in the environment but `extra`.
 */
export const newMachine = (extra: Record<string, string>) => {
  const root = scratchFolder();
  const inRoot = (text: string) => text.replace(/(?<=^|[ =])\/(etc|var)\//gm, `${root}/$1/`);
  const deploy = join(root, "node_modules/athlete-monitor/deploy");
  for (const folder of ["bin", "etc/caddy", "etc/systemd/system", "var/lib"]) {
    fs.mkdirSync(join(root, folder), { recursive: true });
  }
  fs.mkdirSync(deploy, { recursive: true });
  for (const name of fs.readdirSync(DEPLOY)) {
    fs.writeFileSync(join(deploy, name), inRoot(fs.readFileSync(join(DEPLOY, name), "utf8")));
  }
  fs.symlinkSync(COMMAND, join(root, "bin/athlete-monitor"));
  const env = { PATH: join(root, "bin") + delimiter + process.env.PATH, ...extra };

  const running = new Map<string, () => Promise<unknown>>();
  const machine = { root, journal: "", url: "" };
  const start = async (name: string) => {
    const service = `${name.replace(/\.timer$/, "")}.service`;
    const unit = fs.readFileSync(join(root, "etc/systemd/system", service), "utf8");
    if (name.endsWith(".timer")) return;
    const [program, ...words] = /^ExecStart=([^%$"'\\\n]+)$/m.exec(unit)[1].split(" ");
    const child = spawn(program, words, { cwd: "/", env });
    let log = "";
    for (const output of [child.stdout, child.stderr]) {
      output.on("data", (text) => {
        log += text;
        machine.journal += text;
      });
    }
    const ended = once(child, "close");
    running.set(name, () => (child.kill(), ended));
    if (unit.includes("Type=oneshot")) return expect(await ended, log).toEqual([0, null]);
    [machine.url] = await waitUntil(() => {
      if (child.exitCode !== null) throw new Error(log);
      return /http:\/\/[^/]+(?=\/app)/.exec(log);
    });
  };
  onTestFinished(async () => {
    for (const stop of running.values()) await stop();
  });

  const systemctl = async ([verb, ...words]: string[]) => {
    for (const name of words.filter((word) => word.startsWith("athlete-monitor"))) {
      if (["stop", "restart"].includes(verb)) await running.get(name)?.();
      if (["start", "restart"].includes(verb) || words.includes("--now")) await start(name);
    }
  };

  /** Runs the commands under a heading, and gives what they printed. */
  const follow = async (heading: string) => {
    let printed = "";
    const script = commandsUnder(heading).join("\n");
    for (const part of script.split(/^(sudo systemctl .*)$/m)) {
      if (part.startsWith("sudo systemctl ")) await systemctl(part.split(" ").slice(2));
      else {
        const text = `${standIns(root)}\n${inRoot(part)}`;
        const result = spawnSync("bash", ["-euc", text], { cwd: root, env, encoding: "utf8" });
        expect(result.status, result.stderr).toBe(0);
        printed += result.stdout + result.stderr;
      }
    }
    return printed;
  };
  return Object.assign(machine, { follow });
};
