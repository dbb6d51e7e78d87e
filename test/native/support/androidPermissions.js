import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import packageJson from '../../../package.json';
import { ANDROID_MANIFEST_PATH, parseXml, readXml } from './nativeFiles';

const listPackageFiles = (subdirectory, namePattern) =>
  Object.keys(packageJson.dependencies)
    .map(packageName => `node_modules/${packageName}/${subdirectory}`)
    .filter(directory => existsSync(directory))
    .flatMap(directory =>
      readdirSync(directory, { recursive: true })
        .filter(name => namePattern.test(name))
        .map(name => `${directory}/${name}`),
    );

// An .aar, such as notifee's core, is a zip that holds its manifest as text.
const readArchiveManifest = filePath => {
  const members = unzipSync(readFileSync(filePath), {
    filter: ({ name }) => name === 'AndroidManifest.xml',
  });
  return parseXml(strFromU8(members['AndroidManifest.xml']));
};

/**
 * Returns the sorted permissions of the app and its npm packages, less those
 * that the app removes. Manifests that Gradle downloads are not included.
 */
export const listMergedPermissions = () => {
  const declarations = [
    readXml(ANDROID_MANIFEST_PATH),
    ...listPackageFiles('android/src/main', /^AndroidManifest.*\.xml$/).map(
      readXml,
    ),
    ...listPackageFiles('android/libs', /\.aar$/).map(readArchiveManifest),
  ].flatMap(({ manifest }) => manifest['uses-permission'] ?? []);

  const removedNames = declarations
    .filter(({ node }) => node === 'remove')
    .map(({ name }) => name);
  const names = new Set(declarations.map(({ name }) => name));
  return [...names].filter(name => !removedNames.includes(name)).sort();
};
