import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { readText } from './nativeFiles';

export const projectText = readText('ios/Hourgrove.xcodeproj/project.pbxproj');

const project = parse(projectText);

export const { objects } = project;

const rootObject = objects[project.rootObject];

const listPathEntries = (id, parentDirectory) => {
  const { children, sourceTree, path: relativePath = '' } = objects[id];
  if (sourceTree !== '<group>') {
    return [[id, relativePath]];
  }
  const filePath = path.join(parentDirectory, relativePath);
  return children
    ? children.flatMap(childId => listPathEntries(childId, filePath))
    : [[id, filePath]];
};

const pathsById = Object.fromEntries(
  listPathEntries(rootObject.mainGroup, 'ios'),
);

const listPhaseFiles = (target, phaseType) =>
  target.buildPhases
    .map(id => objects[id])
    .filter(phase => phase.isa === phaseType)
    .flatMap(phase => phase.files.map(id => pathsById[objects[id].fileRef]));

const getReleaseSettings = ({ buildConfigurationList }) =>
  objects[buildConfigurationList].buildConfigurations
    .map(id => objects[id])
    .find(({ name }) => name === 'Release').buildSettings;

export const projectSettings = getReleaseSettings(rootObject);

/** Paths are relative to the repository, except those of built products. */
export const targets = rootObject.targets
  .map(id => objects[id])
  .map(target => ({
    name: target.name,
    sources: listPhaseFiles(target, 'PBXSourcesBuildPhase'),
    resources: listPhaseFiles(target, 'PBXResourcesBuildPhase'),
    embeddedProducts: listPhaseFiles(target, 'PBXCopyFilesBuildPhase'),
    dependencies: target.dependencies.map(
      id => objects[objects[id].target].name,
    ),
    settings: getReleaseSettings(target),
  }));
