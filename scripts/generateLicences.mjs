/**
 * Writes assets/licences.json for the font, the direct dependencies and every
 * package in the release bundles. Run `npm run bundle` first.
 */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const BUNDLE_DIRECTORY = 'output/bundles';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

/** Joins hard-wrapped lines, so that the text wraps at the screen's width. */
const readParagraphs = path =>
  readFileSync(path, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

const readPackageLicence = directory => {
  const { name, license } = readJson(`${directory}/package.json`);
  const fileName = readdirSync(directory).find(candidate =>
    /^licen[cs]e/i.test(candidate),
  );
  return {
    name,
    identifier: license,
    text: fileName ? readParagraphs(`${directory}/${fileName}`) : license,
  };
};

const dependencyDirectories = Object.keys(
  readJson('package.json').dependencies,
).map(name => `node_modules/${name}`);
const bundledDirectories = readdirSync(BUNDLE_DIRECTORY)
  .filter(fileName => fileName.endsWith('.map'))
  .flatMap(fileName => readJson(`${BUNDLE_DIRECTORY}/${fileName}`).sources)
  .flatMap(source => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []);

const packageLicences = [
  ...new Set([...bundledDirectories, ...dependencyDirectories]),
].map(readPackageLicence);
const licencesByName = new Map(
  packageLicences.map(licence => [licence.name, licence]),
);

const licences = [
  {
    name: 'Reddit Sans',
    identifier: 'OFL-1.1',
    text: readParagraphs('assets/fonts/OFL.txt'),
  },
  ...[...licencesByName.values()].sort((a, b) => a.name.localeCompare(b.name)),
];

writeFileSync('assets/licences.json', `${JSON.stringify(licences, null, 2)}\n`);
console.log(`Wrote ${licences.length} licences.`);
