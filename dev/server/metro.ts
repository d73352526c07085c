import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

/** Starts Expo's dev server, which ends with this process. Resolves once the app is bundled. */
export async function startMetro(port: number, lan: boolean, apiUrl: string): Promise<void> {
  const cli = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  const options = ['start', '--port', String(port), lan ? '--lan' : '--localhost'];
  const metro = spawn(process.execPath, [cli, ...options], {
    cwd: new URL('..', import.meta.url),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
  process.on('exit', () => metro.kill());
  metro.on('exit', (code) => process.exit(code ?? 0));

  const url = `http://localhost:${port}`;
  let page: Response | undefined;
  while (!page) page = await fetch(url).catch(() => sleep(250, undefined));
  const [, bundle = ''] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  await fetch(url + bundle, { method: 'HEAD' });
}
