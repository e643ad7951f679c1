import type { AddressInfo } from 'node:net';
import { assembleApp } from './app';
import { readSettings, type Environment, type ServerSettings } from './settings';
import { dataPlaceOf, openDatabase } from './storage/database';

export interface ServeOptions {
  /** The built web app. If the folder is missing, only the API is served. */
  webRoot: string;
  env: Environment;
}

export interface Serving {
  url: string;
  dataPlace: string;
  /** Lets the requests in progress finish, then closes the database. */
  close(): Promise<void>;
}

function listenFailure(error: NodeJS.ErrnoException, { HOST, PORT }: ServerSettings): Error {
  return new Error(
    error.code === 'EADDRINUSE'
      ? `Port ${PORT} is in use. Set PORT to another.`
      : `Could not listen on HOST ${HOST}, PORT ${PORT}: ${error.message}`,
  );
}

export async function serve({ webRoot, env }: ServeOptions): Promise<Serving> {
  const settings = readSettings(env);
  const { HOST, PORT } = settings;
  const database = await openDatabase(settings);
  const app = await assembleApp({ database, settings, webRoot });
  app.addHook('onClose', () => database.destroy());
  try {
    await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    await app.close();
    throw listenFailure(error as NodeJS.ErrnoException, settings);
  }
  const { port } = app.server.address() as AddressInfo;
  const everywhere = HOST === '0.0.0.0' || HOST === '::';
  const host = everywhere ? 'localhost' : HOST.includes(':') ? `[${HOST}]` : HOST;
  return {
    url: `http://${host}:${port}`,
    dataPlace: dataPlaceOf(settings),
    close: () => app.close(),
  };
}
