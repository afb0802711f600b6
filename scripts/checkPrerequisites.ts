/** Exits with one line about the first prerequisite of `npm test` that is missing. */
import { findChromium, findPython, SERVER_DIRECTORY } from './prerequisites';
import { runOrExit } from './processes';

const CONNECT_TO_DATABASE = `
from dev.databases import connect_to_cluster
from dev.settings import DevelopmentSettings
connect_to_cluster(DevelopmentSettings().database_url).close()
`;

findChromium();
runOrExit(findPython(), ['-c', CONNECT_TO_DATABASE], { cwd: SERVER_DIRECTORY });
