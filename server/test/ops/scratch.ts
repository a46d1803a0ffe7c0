import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { onTestFinished } from "vitest";

/** A path that lasts for one test, with a file at it if `content` is given. */
export const scratchPath = (content?: string | Buffer) => {
  const folder = mkdtempSync(join(tmpdir(), "athlete-monitor-test-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, "scratch");
  if (content !== undefined) writeFileSync(path, content);
  return path;
};

export const scratchFolder = () => dirname(scratchPath());
