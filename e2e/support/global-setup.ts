import { serveApp } from './server';

export default async function startSharedServer() {
  const { url, stop } = await serveApp();
  process.env.APP_URL = url;
  return stop;
}
