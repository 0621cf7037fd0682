import { RESET_CODE_HOURS } from '@cwg/contracts';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { pino } from 'pino';
import { name, version } from '../../../package.json';
import { issueResetCode } from './accounts/password-reset';
import { openDatabase } from './database/open-database';
import { WEB_BASE } from './http/web-app';
import { readSettings, SettingsError } from './settings';
import { startServer } from './start-server';
import { describeWeatherFolder } from './weather/files/describe-folder';

const USAGE = `Usage: ${name} [--demo]
       ${name} weather [folder]
       ${name} reset-code <e-mail address>

Serves the API, and the web app under ${WEB_BASE}.

  --demo      Listen on loopback, with sample weather, local billing and local platforms
  --version   Print the version
  --help      Print this text
  weather     Print what a folder of forecast files covers (WEATHER_DIR by default)
  reset-code  Print a one-time code with which a rider sets a new password

Settings, as environment variables:
  HOST, PORT        Where to listen (127.0.0.1, 8787)
  DATA_DIR          The SQLite file and the server's key (./data)
  DATABASE_URL      Use PostgreSQL instead of SQLite
  WEATHER_DIR       A folder of GFS forecast files in GRIB2
  WEATHER_FIXTURE   A JSON file of fixed weather, for tests

The manual's page on running a server lists the rest.`;

/** Inside the 10 seconds after which container runtimes kill a process. */
const SHUTDOWN_MS = 9000;

async function serve(demo: boolean): Promise<void> {
  // A line that cannot be written is dropped. Pino's own stream would throw, then retry for ever.
  process.stdout.on('error', () => {});
  const log = pino({ base: undefined }, process.stdout);
  const server = await startServer({
    environment: process.env,
    demo,
    log,
    now: () => Date.now(),
    webRoot: fileURLToPath(new URL('web', import.meta.url)),
  });
  const shutDown = (): void => {
    // A frozen database answers neither queries nor goodbyes, and its sockets would keep us alive.
    setTimeout(() => {
      log.warn('shutdown cut short');
      process.exit();
    }, SHUTDOWN_MS).unref();
    void server.close();
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, shutDown);
  console.log(`Cycling Weather Gear${demo ? ' (demo)' : ''} is at ${server.url}${WEB_BASE}/`);
}

async function describeWeather(folder = process.env.WEATHER_DIR): Promise<void> {
  const { WEATHER_DIR } = readSettings({ WEATHER_DIR: folder }, false);
  if (!WEATHER_DIR) throw new SettingsError('Name a folder, or set WEATHER_DIR.');
  console.log(await describeWeatherFolder(WEATHER_DIR));
}

async function printResetCode(email: string | undefined, demo: boolean): Promise<void> {
  if (!email) throw new SettingsError("Name the rider's e-mail address.");
  const settings = readSettings(process.env, demo);
  const db = await openDatabase(settings, pino(process.stderr), { mustExist: true });
  const code = await issueResetCode(db, email, Date.now()).finally(() => db.destroy());
  if (!code) throw new SettingsError(`No account has the e-mail address ${email}.`);
  console.error(`This code works once, within ${RESET_CODE_HOURS} hours:`);
  console.log(code);
}

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      demo: { type: 'boolean', default: false },
      version: { type: 'boolean', short: 'v' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const [command, argument] = positionals;
  if (values.help) console.log(USAGE);
  else if (values.version) console.log(version);
  else if (command === undefined) await serve(values.demo);
  else if (command === 'weather') await describeWeather(argument);
  else if (command === 'reset-code') await printResetCode(argument, values.demo);
  else throw new SettingsError(`Unknown command "${command}". See --help.`);
}

run().catch((error: NodeJS.ErrnoException) => {
  const expected = error instanceof SettingsError || error.code?.startsWith('ERR_PARSE_ARGS');
  console.error(expected ? error.message : error);
  process.exitCode = 1;
});
