import { listNativeFiles, readText } from './nativeFiles';
import { findNodes, parseSource } from './syntaxTree';

const OBJC_EXPORT_PATTERN =
  /^RCT_EXTERN_\w*METHOD\(([^]*?)\)\n(?=\n|@end|RCT_)/gm;
const OBJC_PARAMETER_PATTERN = /\(([^)]*)\)\s*\w+\s*/g;
const SWIFT_EXPORT_PATTERN = /^@objc\(([\w:]+)\)/;

const SWIFT_TYPES_BY_OBJC_TYPE = {
  int64_t: 'Int64',
  'NSString *': 'String',
  'NSArray<NSNumber *> *': '[Double]',
  'NSArray<NSString *> *': '[String]',
};

const readSources = extension => listNativeFiles(extension).map(readText);

const getParameterTypes = functionNode =>
  findNodes(functionNode, 'parameter').map(parameter =>
    parameter.text().replace(/^[^:]*:\s*(@escaping\s+)?/, ''),
  );

/** Returns what the .m files export, with Swift's name for each parameter type. */
export const listObjcMethods = () =>
  readSources('.m').flatMap(source => {
    const [, moduleName] = source.match(/RCT_EXTERN_MODULE\((\w+)/);
    return [...source.matchAll(OBJC_EXPORT_PATTERN)].map(([, declaration]) => ({
      moduleName,
      selector: declaration.replace(OBJC_PARAMETER_PATTERN, ''),
      parameterTypes: [...declaration.matchAll(OBJC_PARAMETER_PATTERN)].map(
        ([, type]) => SWIFT_TYPES_BY_OBJC_TYPE[type] ?? type,
      ),
    }));
  });

const findSwiftExports = (parent, kind) =>
  findNodes(parent, kind).filter(node =>
    SWIFT_EXPORT_PATTERN.test(node.text()),
  );

const getObjcName = node => node.text().match(SWIFT_EXPORT_PATTERN)[1];

export const listSwiftMethods = () =>
  readSources('.swift')
    .flatMap(source =>
      findSwiftExports(parseSource('swift', source), 'class_declaration'),
    )
    .flatMap(classNode =>
      findSwiftExports(classNode, 'function_declaration').map(functionNode => ({
        moduleName: getObjcName(classNode),
        selector: getObjcName(functionNode),
        parameterTypes: getParameterTypes(functionNode),
      })),
    );

export const listKotlinMethods = () =>
  readSources('.kt').flatMap(source =>
    findNodes(parseSource('kotlin', source), 'function_declaration')
      .filter(functionNode => functionNode.text().startsWith('@ReactMethod'))
      .map(functionNode => ({
        moduleName: source.match(/const val NAME = "(\w+)"/)[1],
        methodName: functionNode.text().match(/fun (\w+)/)[1],
        parameterTypes: getParameterTypes(functionNode),
      })),
  );
