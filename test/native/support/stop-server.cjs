const { once } = require('node:events');

module.exports = async () => {
  const server = globalThis.vialdeskServer;
  if (!server.connected) return;
  server.disconnect();
  await once(server, 'exit');
};
