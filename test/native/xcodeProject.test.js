import { existsSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import { FONT_FAMILIES } from '../../src/constants/theme';
import {
  listNativeFiles,
  readPlist,
  readText,
  readXml,
} from './support/nativeFiles';
import {
  objects,
  projectSettings,
  projectText,
  targets,
} from './support/xcodeProject';

const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;
const SWIFT_TYPE_NAME_PATTERN = /(?<=^(?:struct|enum|final class) )\w+/gm;

const appTarget = targets.find(({ name }) => name === 'Hourgrove');

const listUndefinedIds = text =>
  text.match(OBJECT_ID_PATTERN).filter(id => !(id in objects));

it('defines every object that the project refers to', () => {
  expect(listUndefinedIds(projectText)).toEqual([]);
});

it.each(listNativeFiles('.xcscheme'))('defines the target of %s', filePath => {
  expect(listUndefinedIds(readText(filePath))).toEqual([]);
});

it('builds every source file and resource in some target', () => {
  const builtFiles = targets.flatMap(target => [
    ...target.sources,
    ...target.resources,
  ]);
  const files = listNativeFiles(
    '.swift',
    '.m',
    '.xcassets',
    '.storyboard',
    '.xcprivacy',
  );

  expect(files.filter(filePath => !builtFiles.includes(filePath))).toEqual([]);
});

describe.each(targets)('target $name', ({ sources, resources, settings }) => {
  it('refers only to files that exist', () => {
    const files = [...sources, ...resources, `ios/${settings.INFOPLIST_FILE}`];

    expect(files.filter(filePath => !existsSync(filePath))).toEqual([]);
  });

  it('takes its bundle keys from the build settings', () => {
    expect(readPlist(`ios/${settings.INFOPLIST_FILE}`)).toMatchObject({
      CFBundleExecutable: '$(EXECUTABLE_NAME)',
      CFBundleIdentifier: '$(PRODUCT_BUNDLE_IDENTIFIER)',
      CFBundleName: '$(PRODUCT_NAME)',
      CFBundlePackageType: '$(PRODUCT_BUNDLE_PACKAGE_TYPE)',
      CFBundleShortVersionString: '$(MARKETING_VERSION)',
      CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
    });
  });

  it('has one entry point', () => {
    expect(
      sources.filter(filePath => /^@main$/m.test(readText(filePath))),
    ).toHaveLength(1);
  });

  it('compiles each shared type that it uses', () => {
    const usedNames = new Set(
      sources.flatMap(filePath => readText(filePath).match(/\w+/g)),
    );
    const omittedTypeNames = listNativeFiles('.swift')
      .filter(
        filePath =>
          filePath.startsWith('ios/Shared/') && !sources.includes(filePath),
      )
      .flatMap(
        filePath => readText(filePath).match(SWIFT_TYPE_NAME_PATTERN) ?? [],
      );

    expect(omittedTypeNames.filter(name => usedNames.has(name))).toEqual([]);
  });
});

it('builds the widget and the watch app before the app', () => {
  expect(appTarget.dependencies).toEqual(['HourgroveWidget', 'HourgroveWatch']);
});

it('embeds the widget and the watch app in the app', () => {
  expect(appTarget.embeddedProducts).toEqual([
    'HourgroveWidget.appex',
    'HourgroveWatch.app',
  ]);
});

it('names the app as the companion of the watch app', () => {
  expect(readPlist('ios/HourgroveWatch/Info.plist')).toMatchObject({
    WKCompanionAppBundleIdentifier:
      appTarget.settings.PRODUCT_BUNDLE_IDENTIFIER,
  });
});

it('has the version of package.json', () => {
  expect(projectSettings.MARKETING_VERSION).toBe(packageJson.version);
});

it.each(Object.values(FONT_FAMILIES))(
  'bundles and registers the font %s',
  family => {
    expect(appTarget.resources).toContain(`assets/fonts/${family}.ttf`);
    expect(readPlist('ios/Hourgrove/Info.plist').UIAppFonts).toContain(
      `${family}.ttf`,
    );
  },
);

it.each(listNativeFiles('.appiconset', '.imageset'))(
  'has every image that %s lists',
  directory => {
    const { images } = JSON.parse(readText(`${directory}/Contents.json`));

    expect(
      images.filter(({ filename }) => !existsSync(`${directory}/${filename}`)),
    ).toEqual([]);
  },
);

it('runs the app with a StoreKit configuration that sells Pro', () => {
  const { Scheme } = readXml(
    'ios/Hourgrove.xcodeproj/xcshareddata/xcschemes/Hourgrove.xcscheme',
  );
  const { identifier } = Scheme.LaunchAction.StoreKitConfigurationFileReference;

  const { products } = JSON.parse(
    readText(path.join('ios/Hourgrove.xcworkspace', identifier)),
  );

  expect(products).toMatchObject([
    { productID: 'app.hourgrove.pro', type: 'NonConsumable' },
  ]);
});
