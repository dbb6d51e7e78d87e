import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

export const parseSource = (language, source) => parse(language, source).root();

export const findNodes = (node, kind) => node.findAll({ rule: { kind } });

// The parser recovers from a missing token by inserting a node of zero width.
const isSyntaxError = node => node.kind() === 'ERROR' || node.text() === '';

export const listErrorLines = node =>
  isSyntaxError(node)
    ? [node.range().start.line + 1]
    : node.children().flatMap(listErrorLines);
