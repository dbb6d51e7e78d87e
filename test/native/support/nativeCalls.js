import { parseSync, traverse } from '@babel/core';

const PLATFORMS = ['android', 'ios'];
const NATIVE_CALLEE_PATTERN = /^(?:NativeModules\.)?(Hourgrove\w+)\.(\w+)$/;
const EMITTER_PATTERN = /^new NativeEventEmitter\(.*(Hourgrove\w+)\)$/;
const EARLY_RETURN_PATTERN = /^if \(Platform\.OS !== '(\w+)'\) {\s*return\b/;

const getEarlyReturnPlatform = statementPath =>
  statementPath
    .getAllPrevSiblings()
    .map(sibling => sibling.toString().match(EARLY_RETURN_PATTERN)?.[1])
    .find(Boolean);

/**
 * Returns the platforms on which `nodePath` can run. It recognises an option of
 * Platform.select, an early return on Platform.OS, and a function that only
 * such code uses. Any other code counts as running on both platforms.
 */
const getPlatforms = nodePath => {
  if (nodePath.isProgram()) {
    return PLATFORMS;
  }
  if (
    nodePath.isObjectProperty() &&
    PLATFORMS.includes(nodePath.node.key.name)
  ) {
    return [nodePath.node.key.name];
  }
  if (nodePath.isStatement() && getEarlyReturnPlatform(nodePath)) {
    return [getEarlyReturnPlatform(nodePath)];
  }
  if (nodePath.isVariableDeclarator() && nodePath.get('init').isFunction()) {
    const binding = nodePath.scope.getBinding(nodePath.node.id.name);
    return [...new Set(binding.referencePaths.flatMap(getPlatforms))];
  }
  return getPlatforms(nodePath.parentPath);
};

const getMethodCalls = callPath => {
  const match = callPath.get('callee').toString().match(NATIVE_CALLEE_PATTERN);
  if (!match) {
    return [];
  }
  const [, moduleName, methodName] = match;
  const argumentCount = callPath.node.arguments.length;
  return getPlatforms(callPath).map(platform => ({
    platform,
    moduleName,
    methodName,
    argumentCount,
  }));
};

// NativeEventEmitter calls two methods, which iOS modules inherit.
const getEmitterCalls = newPath => {
  const match = newPath.toString().match(EMITTER_PATTERN);
  if (!match || !getPlatforms(newPath).includes('android')) {
    return [];
  }
  return ['addListener', 'removeListeners'].map(methodName => ({
    platform: 'android',
    moduleName: match[1],
    methodName,
    argumentCount: 1,
  }));
};

/** Returns each call to one of the app's native modules, once per platform. */
export const listNativeCalls = source => {
  const calls = [];
  const syntaxTree = parseSync(source, {
    configFile: false,
    parserOpts: { plugins: ['jsx'], attachComment: false },
  });

  traverse(syntaxTree, {
    CallExpression: callPath => {
      calls.push(...getMethodCalls(callPath));
    },
    NewExpression: newPath => {
      calls.push(...getEmitterCalls(newPath));
    },
  });
  return calls;
};
