import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { serverPath } from '@vialdesk/server/paths';
import { createClient } from './client';
import { freeAddress } from './environment';

/** Runs the built server as a process of its own, with these settings and no others. */
export function launch(env) {
  const child = spawn(process.execPath, [serverPath('dist/main.js')], { env });
  const server = {
    url: env.PUBLIC_URL,
    pid: child.pid,
    output: '',
    exitCode: once(child, 'close').then(([code]) => code),
    anyone: createClient(env.PUBLIC_URL),
    network: createClient(env.PUBLIC_URL, env.NETWORK_API_KEY),
    /** Waits for a line of its log, and throws if the process ends without it. */
    async logged(message) {
      while (!server.output.includes(`"msg":"${message}"`)) {
        const ended = server.exitCode.then(() => Promise.reject(new Error(server.output)));
        await Promise.race([once(child.stdout, 'data'), ended]);
      }
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return server.exitCode;
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (server.output += text));
  }
  return server;
}

/** Launches the built server on a free port, and waits until it listens. */
export async function startProduction(env) {
  const server = launch({ ...env, ...(await freeAddress()) });
  await server.logged('listening');
  return server;
}
