import { once } from 'node:events';
import { createServer } from 'node:http';
import { createProxyServer, proxyUpgrade } from 'httpxy';

interface Gateway {
  host: string;
  port: number;
  apiUrl: string;
  metroUrl: string;
  /** JSON routes of the gateway's own, by path. */
  controls: Record<string, () => unknown>;
}

const METRO_PATH =
  /^\/(app|assets|_expo|symbolicate|logs|open-stack-frame|favicon\.ico)(\/|$)|\.(bundle|map)$/;

/** Puts the API and Expo's dev server behind one address, laid out as in production. */
export async function openGateway(gateway: Gateway): Promise<void> {
  const { host, port, apiUrl, metroUrl, controls } = gateway;
  const proxy = createProxyServer();
  const server = createServer(async (request, response) => {
    const [path = '/'] = (request.url ?? '/').split('?');
    const control = controls[path];
    try {
      if (path === '/') response.writeHead(302, { Location: '/app/' }).end();
      else if (control) response.end(JSON.stringify(await control()));
      else
        await proxy.web(request, response, { target: METRO_PATH.test(path) ? metroUrl : apiUrl });
    } catch {
      response.destroy();
    }
  });
  server.on('upgrade', (request, socket, head) => {
    proxyUpgrade(metroUrl, request, socket, head).catch(() => socket.destroy());
  });
  await once(server.listen(port, host), 'listening').catch((cause: unknown) => {
    throw new Error(`Port ${port} is not free. Stop what uses it, or set PORT.`, { cause });
  });
}
