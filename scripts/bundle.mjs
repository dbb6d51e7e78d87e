import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'output/bundles';
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'benchmarks', 'scripts'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runProgram = (file, parameters) =>
  execFileSync(file, parameters, { stdio: 'inherit' });

const assertNoDevelopmentSources = sourceMapPath => {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_DIRECTORIES.includes(
      path.relative('.', source).split(path.sep)[0],
    ),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development sources: ${developmentSources}`,
    );
  }
};

const buildBundle = platform => {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);
  assertNoDevelopmentSources(`${bundlePath}.map`);

  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  runProgram(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

// Sequential, because each Metro start clears NativeWind's shared cache.
buildBundle('ios');
buildBundle('android');
