import type { Plugin } from "vite";

/** Probes in libraries that throw and catch, each with a replacement that has the same outcome. */
const PROBES: [file: RegExp, probe: RegExp, replacement: string][] = [
  // A style rule that only an old Firefox accepts.
  [/react-native-web.*StyleSheet/, /"button::-moz-focus-inner[^"]*",/, ""],
  // An optional native module.
  [/vector-icons\/common/, /require\(['"]@react-native-vector-icons\/get-image['"]\)/, "null"],
  // A write to a read-only property, which fails silently outside strict mode.
  [
    /lodash\/_getRawTag/,
    /value\[symToStringTag\] = undefined;\s*var unmasked = true;/,
    "var unmasked = Reflect.set(value, symToStringTag, undefined);",
  ],
];

/**
 * An exception while the script starts, even a caught one, makes V8 parse all of it again for the
 * stack trace, which is a quarter of a slow phone's launch.
 */
export const quietStart: Plugin = {
  name: "quiet-start",
  apply: "build",
  enforce: "pre",
  transform: {
    filter: { id: PROBES.map(([file]) => file) },
    handler: (code) =>
      PROBES.reduce((text, [, probe, replacement]) => text.replace(probe, replacement), code),
  },
};
