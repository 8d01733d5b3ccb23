// Finds uses of APIs that Node and Chromium have and a phone lacks, which no test would notice.
// hermesc itself rejects unsupported syntax and regular expression literals.
import { SourceMap, type SourceMapPayload } from 'node:module';

const MISSING_APIS = new RegExp(
  [
    /\bIntl\.(DisplayNames|DurationFormat|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter)\b/,
    /\bcrypto\.(getRandomValues|randomUUID|subtle)\b/,
    /(?<![.\w])(structuredClone\(|new (FinalizationRegistry|TextDecoder)\b)/,
    /\b(AbortSignal\.(any|timeout)|URL\.(canParse|parse)|RegExp\.escape)\(/,
    /\b(Array\.fromAsync|(Map|Object)\.groupBy|Promise\.(try|withResolvers))\(/,
    /\.(toReversed|toSorted|toSpliced|toWellFormed)\(/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

const COMMENT_LINE = /^\s*(\/\/|\/?\*).*/;

/** The uses that were read in the package's source and cannot fail in this app. */
const REVIEWED_USES: Record<string, string[]> = {
  // Behind a check that the API exists.
  axios: ['crypto.getRandomValues'],
  'react-hook-form': ['crypto.randomUUID'],
  // In intlFormatDistance, which the app does not call.
  'date-fns': ['Intl.RelativeTimeFormat'],
  // PluralRules is polyfilled. The others serve dir() and formats that no string uses.
  i18next: [
    'Intl.ListFormat',
    'Intl.Locale',
    'Intl.PluralRules',
    'Intl.RelativeTimeFormat',
  ],
  'intl-pluralrules': ['Intl.PluralRules'],
  // Defines a function of that name for its own use.
  'react-native': ['structuredClone('],
};

function isReviewed(sourcePath: string, api: string): boolean {
  const packageName = sourcePath.match(
    /.*node_modules\/((?:@[^/]+\/)?[^/]+)/,
  )?.[1];
  return REVIEWED_USES[packageName ?? '']?.includes(api) ?? false;
}

/** Returns "<source path>: <API>" for each use in the unminified `bundle` that is not reviewed. */
export function listMissingApiUses(
  bundle: string,
  sourceMapPayload: SourceMapPayload,
): string[] {
  const sourceMap = new SourceMap(sourceMapPayload);
  const lines = bundle.split('\n').map(line => line.replace(COMMENT_LINE, ''));
  return lines.flatMap((line, lineIndex) =>
    [...line.matchAll(MISSING_APIS)].flatMap(({ 0: api, index }) => {
      const entry = sourceMap.findEntry(lineIndex, index);
      const sourcePath = 'originalSource' in entry ? entry.originalSource : '';
      return isReviewed(sourcePath, api) ? [] : `${sourcePath}: ${api}`;
    }),
  );
}
