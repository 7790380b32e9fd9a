/** Bans what Hermes lacks. Node and Chromium have it all, so no test would notice. */

const message = 'Hermes, which runs the app on phones, does not have this.';

const missingGlobals = [
  'Buffer',
  'crypto',
  'document',
  'Iterator',
  'localStorage',
  'WebAssembly',
];

const missingProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...[
    'DisplayNames',
    'ListFormat',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property })),
];

const iterator =
  ':matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], [callee.property.name="matchAll"])';
const helper =
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]';

module.exports = {
  'no-restricted-globals': [
    'error',
    ...missingGlobals.map(name => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    ...missingProperties.map(missing => ({ ...missing, message })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: `${helper} > CallExpression.object${iterator}`,
      message: 'Hermes has no iterator helpers: spread into an array first.',
    },
    {
      selector:
        'NewExpression[callee.name="TextDecoder"][arguments.length>0]:not([arguments.0.value=/^utf-?8$/i])',
      message: "Hermes's TextDecoder reads only UTF-8.",
    },
  ],
  'import/no-nodejs-modules': 'error',
};
