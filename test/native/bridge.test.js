import { readdirSync } from 'node:fs';
import path from 'node:path';
import { listNativeCalls } from './support/nativeCalls';
import {
  KOTLIN_DIRECTORY,
  listNativeFiles,
  readText,
} from './support/nativeFiles';
import {
  listKotlinMethods,
  listObjcMethods,
  listSwiftMethods,
} from './support/nativeMethods';
import { readFunction } from './support/readFunction';

const objcMethods = listObjcMethods();
const swiftMethods = listSwiftMethods();

const calls = readdirSync('src/services').flatMap(name =>
  listNativeCalls(readText(`src/services/${name}`)),
);

// React Native supplies the promise parameters itself.
const buildCall = (platform, { moduleName, methodName, parameterTypes }) => ({
  platform,
  moduleName,
  methodName,
  argumentCount: parameterTypes.filter(type => !type.includes('Promise'))
    .length,
});

const exportedCalls = [
  ...listKotlinMethods().map(method => buildCall('android', method)),
  ...objcMethods.map(method =>
    buildCall('ios', { ...method, methodName: method.selector.split(':')[0] }),
  ),
];

it.each(calls)(
  '$platform exports $moduleName $methodName with $argumentCount parameters',
  call => {
    expect(exportedCalls).toContainEqual(call);
  },
);

it.each(exportedCalls)(
  'JavaScript calls $moduleName $methodName on $platform',
  call => {
    expect(calls).toContainEqual(call);
  },
);

it.each(objcMethods)(
  'Swift implements $moduleName $selector with the exported types',
  method => {
    expect(swiftMethods).toContainEqual(method);
  },
);

// By default, React Native blocks JavaScript while the main queue creates a Swift module.
it.each(listNativeFiles('.m').map(filePath => filePath.replace(/m$/, 'swift')))(
  '%s does not require main queue setup',
  filePath => {
    expect(readFunction(filePath, 'requiresMainQueueSetup')).toMatch(
      /{\s*false\s*}/,
    );
  },
);

it.each(
  listNativeFiles('.kt')
    .map(filePath => path.basename(filePath, '.kt'))
    .filter(className => className.endsWith('Module')),
)('HourgrovePackage registers %s', className => {
  expect(readText(`${KOTLIN_DIRECTORY}/HourgrovePackage.kt`)).toContain(
    `${className}.NAME to ::${className}`,
  );
});

it.each([
  'ios/Hourgrove/Modules/HealthQuantity.swift',
  `${KOTLIN_DIRECTORY}/health/HealthQuantity.kt`,
])('%s defines each quantity of the HealthSource contract', filePath => {
  const quantityNames = readText(filePath).match(/(?<=^ +")\w+(?=")/gm);

  expect(quantityNames.sort()).toEqual([
    'activeEnergy',
    'bloodOxygen',
    'distance',
    'exerciseTime',
    'floors',
    'heartRate',
    'heartRateVariability',
    'respiratoryRate',
    'restingHeartRate',
    'steps',
    'weight',
  ]);
});
