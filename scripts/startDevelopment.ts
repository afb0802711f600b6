/** Starts the API, the worker and Expo through their development entries. `--lan` admits a phone. */
import { findPython, SERVER_DIRECTORY } from './prerequisites';
import { exitOnSignals, runOrExit, startLinkedProcess } from './processes';

const isLan = process.argv.includes('--lan');
const apiPort = process.env.API_PORT ?? '8000';
const appPort = process.env.APP_PORT ?? '8081';

const python = findPython();
const serverOptions = {
  cwd: SERVER_DIRECTORY,
  env: { ...process.env, API_HOST: isLan ? '0.0.0.0' : '127.0.0.1', API_PORT: apiPort },
};

exitOnSignals();
runOrExit(python, ['-m', 'dev.main', 'migrate'], serverOptions);
startLinkedProcess(python, ['-m', 'dev.main', 'api'], serverOptions);
startLinkedProcess(python, ['-m', 'dev.main', 'worker'], serverOptions);
startLinkedProcess(
  'expo',
  ['start', 'dev', '--dev-client', '--host', isLan ? 'lan' : 'localhost', '--port', appPort],
  {
    stdio: 'inherit',
    // Metro cannot serve lazy bundles from outside its project root, which is dev/.
    env: { ...process.env, EXPO_NO_METRO_LAZY: '1', EXPO_PUBLIC_API_PORT: apiPort },
  },
);
