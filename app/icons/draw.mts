// Draws every icon of both native projects and the web app from one set of shapes: npx tsx app/icons/draw.mts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

interface Shape {
  color: string;
  path: string;
}

const INDIGO = '#4F46E5';
const AMBER = '#FBBF24';
const WHITE = '#FFFFFF';

// Shapes stand on the adaptive icon's canvas, of which a launcher shows the middle.
const CANVAS = 108;
const LAUNCHER_VIEW = 72;
const MASKABLE_VIEW = 82;
const STATUS_BAR_VIEW = 54;

const bar = (x: number, y: number, length: number): string =>
  `M${x} ${y}h${length}a1.8 1.8 0 0 1 0 3.6h-${length}a1.8 1.8 0 0 1 0 -3.6z`;

/** A notice book with an unread dot on its corner. */
const MARK: Shape[] = [
  { color: '#C7D2FE', path: 'M40 33v44a6 6 0 0 1 -6 -6v-32a6 6 0 0 1 6 -6z' },
  {
    color: WHITE,
    path:
      'M42 33h20.5a9 9 0 0 0 11.5 11.5v26.5a6 6 0 0 1 -6 6h-26z' +
      bar(49, 48, 18) +
      bar(49, 56, 18) +
      bar(49, 64, 10),
  },
  { color: AMBER, path: 'M64.5 36a6.5 6.5 0 0 1 13 0a6.5 6.5 0 0 1 -13 0z' },
];
const SQUARE: Shape = { color: INDIGO, path: 'M0 0h108v108h-108z' };
const TILE: Shape = {
  color: INDIGO,
  path: 'M34 18h40a16 16 0 0 1 16 16v40a16 16 0 0 1 -16 16h-40a16 16 0 0 1 -16 -16v-40a16 16 0 0 1 16 -16z',
};

function vectorDrawable(shapes: Shape[], view: number, size: number): string {
  const shift = (view - CANVAS) / 2;
  const paths = shapes.map(
    ({ color, path }) =>
      `        <path android:fillColor="${color}" android:fillType="evenOdd" android:pathData="${path}" />`,
  );
  return `<!-- Written by icons/draw.mts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp" android:height="${size}dp"
    android:viewportWidth="${view}" android:viewportHeight="${view}">
    <group android:translateX="${shift}" android:translateY="${shift}">
${paths.join('\n')}
    </group>
</vector>
`;
}

function svg(shapes: Shape[], view: number, size: number): string {
  const edge = (CANVAS - view) / 2;
  const paths = shapes.map(
    ({ color, path }) =>
      `<path fill="${color}" fill-rule="evenodd" d="${path}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${edge} ${edge} ${view} ${view}">${paths.join('')}</svg>\n`;
}

const android = (file: string): string =>
  join(import.meta.dirname, '../android/app/src/main/res', file);
const ios = (file: string): string =>
  join(import.meta.dirname, '../ios/SchoolNoticeBoard/Images.xcassets', file);
const web = (file: string): string =>
  join(import.meta.dirname, '../web/public', file);

writeFileSync(
  android('drawable/ic_launcher_foreground.xml'),
  vectorDrawable(MARK, CANVAS, CANVAS),
);
writeFileSync(
  android('mipmap-anydpi/ic_launcher.xml'),
  vectorDrawable([TILE, ...MARK], LAUNCHER_VIEW, 48),
);
writeFileSync(
  android('drawable/ic_notification.xml'),
  vectorDrawable(
    MARK.map(shape => ({ ...shape, color: WHITE })),
    STATUS_BAR_VIEW,
    24,
  ),
);
writeFileSync(
  ios('LaunchMark.imageset/LaunchMark.svg'),
  svg([TILE, ...MARK], LAUNCHER_VIEW, 112),
);

writeFileSync(web('icon.svg'), svg([TILE, ...MARK], LAUNCHER_VIEW, 64));

for (const [file, view, size] of [
  [ios('AppIcon.appiconset/AppIcon.png'), LAUNCHER_VIEW, 1024],
  [web('icon-192.png'), LAUNCHER_VIEW, 192],
  [web('icon-512.png'), MASKABLE_VIEW, 512],
] as const) {
  await sharp(Buffer.from(svg([SQUARE, ...MARK], view, size)))
    .removeAlpha()
    .toFile(file);
}
