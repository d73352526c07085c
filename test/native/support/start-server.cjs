/* global __dirname */
const { fork } = require('node:child_process');
const path = require('node:path');

/** The server needs Node's own modules, so it runs beside Jest instead of inside it. */
module.exports = async () => {
  const server = fork(path.join(__dirname, 'server.ts'), { execArgv: ['--import', 'tsx'] });
  globalThis.vialdeskServer = server;
  const addresses = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The server did not start.')));
  });
  Object.assign(process.env, addresses);
};
