import { spawnSync } from 'node:child_process';

const STATEMENTS = [
  "fetch('/');",
  "globalThis.fetch('/');",
  'new XMLHttpRequest().send();',
  "new WebSocket('/').close();",
];

let messages;

// ESLint loads its configuration with import(), which needs its own process.
beforeAll(() => {
  const { stdout } = spawnSync(
    process.execPath,
    [
      'node_modules/eslint/bin/eslint.js',
      '--stdin',
      '--stdin-filename=src/services/other.js',
      '--format=json',
    ],
    { input: STATEMENTS.join('\n') },
  );
  [{ messages }] = JSON.parse(stdout);
});

describe('ESLint outside the network module', () => {
  it.each(STATEMENTS)('forbids %s', statement => {
    expect(messages).toContainEqual(
      expect.objectContaining({
        line: STATEMENTS.indexOf(statement) + 1,
        message: expect.stringContaining(
          'Only src/services/httpClient.js uses the network.',
        ),
      }),
    );
  });
});
