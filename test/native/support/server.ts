import { once } from 'node:events';
import { createServer } from 'node:http';
import { startWorld } from '../../support/world';
import { stockLab } from './stock';

const world = await startWorld();

/** Each request makes a new lab and answers with its logins and records. */
const labs = createServer((_, response) => {
  // Jest blocks while it compiles, and would then reuse a connection that had timed out.
  response.setHeader('Connection', 'close');
  stockLab(world).then(
    (lab) => response.end(JSON.stringify(lab)),
    (error) => response.writeHead(500).end(error.stack),
  );
}).listen(0, '127.0.0.1');
await once(labs, 'listening');

process.send({ TEST_API_URL: world.url, TEST_LABS_URL: `http://127.0.0.1:${labs.address().port}` });
await Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
await world.stop();
process.exit();
