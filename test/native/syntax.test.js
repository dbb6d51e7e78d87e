import { XMLValidator } from 'fast-xml-parser';
import { listNativeFiles, readPlist, readText } from './support/nativeFiles';
import { listErrorLines, parseSource } from './support/syntaxTree';

const PLIST_EXTENSIONS = ['.plist', '.entitlements', '.xcprivacy'];
const XML_EXTENSIONS = [
  '.xml',
  '.storyboard',
  '.xcscheme',
  ...PLIST_EXTENSIONS,
];

describe.each([
  ['swift', '.swift', 'func run() {\n  print("text"\n}\n'],
  ['kotlin', '.kt', 'fun run() {\n  print("text"\n}\n'],
])('%s', (language, extension, invalidSource) => {
  it.each(listNativeFiles(extension))('parses %s', filePath => {
    expect(listErrorLines(parseSource(language, readText(filePath)))).toEqual(
      [],
    );
  });

  it('detects a missing parenthesis', () => {
    expect(listErrorLines(parseSource(language, invalidSource))).not.toEqual(
      [],
    );
  });
});

it.each(listNativeFiles(...XML_EXTENSIONS))(
  '%s is well-formed XML',
  filePath => {
    expect(XMLValidator.validate(readText(filePath))).toBe(true);
  },
);

it.each(listNativeFiles(...PLIST_EXTENSIONS))(
  '%s is a property list with keys',
  filePath => {
    expect(Object.keys(readPlist(filePath))).not.toEqual([]);
  },
);
