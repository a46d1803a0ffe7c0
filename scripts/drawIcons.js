// Draws every icon of the app from one shape. Run it after changing that shape: `npm run icons`.
import { mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { chromium } from "playwright-core";
import { chromiumPath } from "./lib/chromium.js";

const TEAL = "#38B2AC";
const PAGE = "#171923";

// A sparkline of five points, around the origin and within 50 of it.
const POINTS = [
  [-38, 19],
  [-19, -5],
  [0, 11],
  [19, -21],
  [38, -10],
];
const LINE_WIDTH = 6;
const LINE = `M${POINTS.join("L")}`;
const DOTS = POINTS.map(([x, y]) => `M${x - 7},${y}a7,7 0 1 0 14,0a7,7 0 1 0 -14,0z`).join("");

/** `side` is the canvas in the shape's units, so a longer one leaves a wider margin. */
const svg = ({ side, color = TEAL, background }) => `\
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}">
  <rect width="${side}" height="${side}" fill="${background ?? "none"}"/>
  <g transform="translate(${side / 2} ${side / 2})">
    <path d="${LINE}" fill="none" stroke="${color}" stroke-width="${LINE_WIDTH}" stroke-linejoin="round"/>
    <path d="${DOTS}" fill="${color}"/>
  </g>
</svg>
`;

const androidVector = ({ dp, side, color = TEAL, background = "#00000000" }) => `\
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${side}" android:viewportHeight="${side}">
    <path android:pathData="M0,0h${side}v${side}h-${side}z" android:fillColor="${background}" />
    <group android:translateX="${side / 2}" android:translateY="${side / 2}">
        <path android:pathData="${LINE}" android:strokeColor="${color}"
            android:strokeWidth="${LINE_WIDTH}" android:strokeLineJoin="round" />
        <path android:pathData="${DOTS}" android:fillColor="${color}" />
    </group>
</vector>
`;

const write = (path, content) => {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
};

// The margin keeps the shape inside the circle that a launcher may cut.
const TILE = { side: 128, background: PAGE };
// Status bars use only the outline.
const SILHOUETTE = { side: 96, color: "#FFFFFF" };

const ANDROID = "app/android/app/src/main/res";
write(`${ANDROID}/drawable/ic_launcher_foreground.xml`, androidVector({ dp: 108, side: 184 }));
write(`${ANDROID}/drawable/ic_notification.xml`, androidVector({ dp: 24, ...SILHOUETTE }));
write(`${ANDROID}/mipmap-anydpi/ic_launcher.xml`, androidVector({ dp: 48, ...TILE }));
write("app/web/public/icon.svg", svg({ ...TILE, side: 104 }));

const browser = await chromium.launch({ executablePath: chromiumPath() });
for (const [path, pixels, drawing] of [
  ["app/ios/AthleteMonitor/Images.xcassets/AppIcon.appiconset/icon-1024.png", 1024, TILE],
  ["app/web/public/icon-512.png", 512, TILE],
  ["app/web/public/icon-192.png", 192, TILE],
  ["app/web/public/icon-180.png", 180, TILE],
  ["app/web/public/badge-96.png", 96, SILHOUETTE],
]) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.goto(`data:image/svg+xml,${encodeURIComponent(svg(drawing))}`);
  write(path, await page.screenshot({ omitBackground: !drawing.background }));
}
await browser.close();
