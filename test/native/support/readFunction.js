import path from 'node:path';
import { readText } from './nativeFiles';
import { findNodes, parseSource } from './syntaxTree';

const LANGUAGES = { '.kt': 'kotlin', '.swift': 'swift' };
const FUNCTION_NAME_PATTERN = /\b(?:fun|func) (\w+)/;

/** Returns the source of a Swift or Kotlin function, or undefined if there is none. */
export const readFunction = (filePath, functionName) => {
  const root = parseSource(
    LANGUAGES[path.extname(filePath)],
    readText(filePath),
  );
  return findNodes(root, 'function_declaration')
    .map(node => node.text())
    .find(source => source.match(FUNCTION_NAME_PATTERN)?.[1] === functionName);
};
