// Composes the images of the README and the docs from the output of `npm run screenshots`.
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

// Each constant is a sequence of ImageMagick arguments.
const ROUND_CORNERS = [
  ...'( +clone -fill black -colorize 100 -fill white -draw'.split(' '),
  'roundrectangle 0,0 %[fx:w-1],%[fx:h-1] 24,24',
  ...') -alpha off -compose CopyOpacity -composite -compose Over'.split(' '),
];
const ADD_MARGIN = ['-bordercolor', '#DFE2EC', '-border', '12'];
const REDUCE_FILE_SIZE = ['-alpha', 'off', '-depth', '8', '-strip'];

function buildFrameArguments(screenshotName: string): string[] {
  const inputPath = path.join(OUTPUT_DIRECTORY, `${screenshotName}.png`);
  return ['(', inputPath, ...ROUND_CORNERS, ...ADD_MARGIN, ')'];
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
