import { startServer } from './server';

export default async function globalSetup(): Promise<() => Promise<void>> {
  const server = await startServer();
  process.env.APP_URL = server.url;
  process.env.APP_DATA_DIR = server.dataDir;
  return server.stop;
}
