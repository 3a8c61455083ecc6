import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import {
  ADAPTIVE_VIEW_BOX,
  MARK_VIEW_BOX,
  VISIBLE_VIEW_BOX,
  drawLauncherBackground,
  drawLauncherForeground,
  drawPatternedMark,
} from './launcherIcon';
import { buildButtonDrawable, buildMarkDrawable } from './vectorDrawables';

const ICON_DIRECTORY = 'assets/icons';
const DRAWABLE_DIRECTORY = 'modules/privacy-overlay/android/src/main/res/drawable';
const IMAGE_SIZE_PX = 1024;

function writeImage(fileName: string, viewBox: string, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: IMAGE_SIZE_PX },
    font: { loadSystemFonts: false },
  });
  writeFileSync(path.join(ICON_DIRECTORY, fileName), renderer.render().asPng());
}

writeImage('icon.png', VISIBLE_VIEW_BOX, drawLauncherBackground() + drawLauncherForeground());
writeImage('adaptive-background.png', ADAPTIVE_VIEW_BOX, drawLauncherBackground());
writeImage('adaptive-foreground.png', ADAPTIVE_VIEW_BOX, drawLauncherForeground());
writeImage('adaptive-monochrome.png', ADAPTIVE_VIEW_BOX, drawPatternedMark('#ffffff'));
writeImage('splash-light.png', MARK_VIEW_BOX, drawPatternedMark('#006a6a'));
writeImage('splash-dark.png', MARK_VIEW_BOX, drawPatternedMark('#80d5d4'));

for (const status of ['off', 'on', 'paused'] as const) {
  const markPath = path.join(DRAWABLE_DIRECTORY, `filter_mark_${status}.xml`);
  const buttonPath = path.join(DRAWABLE_DIRECTORY, `filter_button_${status}.xml`);
  writeFileSync(markPath, buildMarkDrawable(status));
  writeFileSync(buttonPath, buildButtonDrawable(status));
}
