// Composes the images of the README and the docs from the output of `npm run screenshots`.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runProgram } from '../runner/programs';
import { OUTPUT_DIRECTORY } from './support/paths';

const SCREENSHOTS_BY_IMAGE = {
  phone: [
    'home.390-light',
    'evidence-applied.390-light',
    'variance.390-light',
    'assistant-figure.390-light',
  ],
  tablet: ['variance.1024-dark'],
  administration: ['admin-imports.1024-light'],
};

const BACKGROUND_COLOR = '#DFE2EC';
const ADD_MARGIN = ['-bordercolor', BACKGROUND_COLOR, '-border', '12'];
const REDUCE_FILE_SIZE = ['-alpha', 'off', '-depth', '8', '-strip'];

function readPngSize(filePath: string): { width: number; height: number } {
  const content = readFileSync(filePath);
  return { width: content.readUInt32BE(16), height: content.readUInt32BE(20) };
}

/** Returns the ImageMagick arguments that load a screenshot, round its corners and add a margin. */
function buildFrameArguments(screenshotName: string): string[] {
  const inputPath = path.join(OUTPUT_DIRECTORY, `${screenshotName}.png`);
  const { width, height } = readPngSize(inputPath);
  const outline = `roundrectangle 0,0 ${width - 1},${height - 1} 24,24`;
  const canvas = ['-size', `${width}x${height}`, `xc:${BACKGROUND_COLOR}`];
  const fill = ['-tile', inputPath, '-draw', outline, '+tile'];
  return ['(', ...canvas, ...fill, ...ADD_MARGIN, ')'];
}

for (const [imageName, names] of Object.entries(SCREENSHOTS_BY_IMAGE)) {
  runProgram('convert', [
    ...names.flatMap(buildFrameArguments),
    '+append',
    ...ADD_MARGIN,
    ...REDUCE_FILE_SIZE,
    `docs/images/${imageName}.png`,
  ]);
}
