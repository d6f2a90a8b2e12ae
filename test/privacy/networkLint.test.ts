import { spawnSync } from 'node:child_process';

import type { ESLint } from 'eslint';

/** Each statement is only linted, never run. */
const FORBIDDEN_STATEMENTS = [
  "import { fetch as expoFetch } from 'expo/fetch';",
  "import { reloadAsync } from 'expo-updates';",
  "import { DownloadTask } from 'expo-file-system';",
  "import { uploadAsync } from 'expo-file-system/legacy';",
  "import { openURL } from 'expo-linking';",
  "import { getExpoPushTokenAsync } from 'expo-notifications';",
  "import { subscribeToTopicAsync } from 'expo-notifications';",
  "import { setAutoServerRegistrationEnabledAsync } from 'expo-notifications';",
  "import * as Notifications from 'expo-notifications';",
  "import { addPushTokenListener } from 'expo-notifications/build/TokenEmitter';",
  "import { Networking } from 'react-native';",
  "import('expo-notifications');",
  'fetch(url);',
  'globalThis.fetch(url);',
  'new XMLHttpRequest();',
  'new WebSocket(url);',
  'new globalThis.WebSocket(url);',
  'File.downloadFileAsync(url, directory);',
  'file.upload(url);',
  'Image.prefetch(url);',
  "const source = { uri: 'https://example.invalid/map.jpg' };",
  'const uri = `https://example.invalid/${fileName}`;',
];

/** Returns the statements that ESLint rejects as network use in a file at `filePath`. */
function listRejectedStatements(filePath: string) {
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--format=json', '--stdin', '--stdin-filename', filePath],
    { input: FORBIDDEN_STATEMENTS.join('\n'), encoding: 'utf8' },
  );
  const [result]: ESLint.LintResult[] = JSON.parse(stdout);
  return result.messages
    .filter(({ message }) => message.includes('The app makes no network request.'))
    .map(({ line }) => FORBIDDEN_STATEMENTS[line - 1]);
}

it.each(['src/App.tsx', 'src/platform/adapter.ts'])(
  'rejects every network and push-token API in %s',
  (filePath) => {
    expect(listRejectedStatements(filePath)).toEqual(FORBIDDEN_STATEMENTS);
  },
);
