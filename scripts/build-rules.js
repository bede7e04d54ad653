// Joins the files in rules/, one pair for each feature, into the two files that Firebase deploys.
const {
  existsSync,
  readFileSync,
  readdirSync,
  writeFileSync,
} = require('node:fs');

function readParts(suffix) {
  return readdirSync('rules')
    .filter(name => name.endsWith(suffix))
    .sort()
    .map(name => readFileSync(`rules/${name}`, 'utf8'));
}

function writeIfChanged(path, text) {
  if (!existsSync(path) || readFileSync(path, 'utf8') !== text) {
    writeFileSync(path, text);
  }
}

const body = readParts('.rules')
  .join('\n')
  .replace(/^(?=.)/gm, '    ');
writeIfChanged(
  'firestore.rules',
  `rules_version = '2';\n\n// Anything that no rule allows is denied.\nservice cloud.firestore {\n  match /databases/{database}/documents {\n${body}  }\n}\n`,
);

const parts = readParts('.indexes.json').map(text => JSON.parse(text));
const indexes = parts.flatMap(part => part.indexes ?? []);
const fieldOverrides = parts.flatMap(part => part.fieldOverrides ?? []);
writeIfChanged(
  'firestore.indexes.json',
  `${JSON.stringify({ indexes, fieldOverrides }, null, 2)}\n`,
);
