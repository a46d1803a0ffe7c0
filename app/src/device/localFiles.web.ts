import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import type * as Native from "./localFiles";

const readAsBase64 = (file: File) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    // An empty file's address may end before the comma.
    reader.onload = () => resolve((reader.result as string).split(",")[1] ?? "");
    reader.onerror = () => reject(new Error("The file could not be read", { cause: reader.error }));
    reader.readAsDataURL(file);
  });

// Kept here, because Safari can drop an element that nothing holds while its chooser is open.
let input: HTMLInputElement;

export const localFiles: typeof Native.localFiles = {
  choose: (onChosen) => {
    // It takes any kind of file, so that a workbook gets an explanation and is not just greyed out.
    input = Object.assign(document.createElement("input"), { type: "file" });
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return;
      onChosen({ name: file.name, bytes: file.size, readAsBase64: () => readAsBase64(file) });
    };
    input.click();
  },
  saveText: (fileName, text) => {
    const href = URL.createObjectURL(new Blob([text], { type: "text/plain;charset=utf-8" }));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  },
};
