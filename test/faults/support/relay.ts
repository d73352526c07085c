import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Stands between a server under test and a service, to play outages without touching the service. */
export async function startRelay(serviceUrl, defaultPort) {
  const url = new URL(serviceUrl);
  const service = { host: url.hostname, port: Number(url.port) || defaultPort, noDelay: true };
  const sockets = new Set();
  let isDown = false;

  const listener = createServer({ noDelay: true }, (near) => {
    if (isDown) return near.resetAndDestroy();
    sockets.add(near);
    pipeline(near, connect(service), near, () => sockets.delete(near));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${listener.address().port}`;

  const cut = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: url.href,
    /** Drops every open connection. */
    cut,
    /** Drops every open connection, and refuses new ones until `up`. */
    down() {
      isDown = true;
      cut();
    },
    up() {
      isDown = false;
    },
    close() {
      listener.close();
      cut();
    },
  };
}
