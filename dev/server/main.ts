import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { createLogger } from '@vialdesk/server/log';
import { createFolderStore } from '@vialdesk/server/media/store';
import { startServer } from '@vialdesk/server/server';
import { readSettings } from '@vialdesk/server/settings';
import { startSweeper } from '@vialdesk/server/sweeper';
import getPort from 'get-port';
import { controlPaths } from '../controls';
import { logins, PASSWORD } from '../logins';
import { sourceDocumentScript } from './document-script';
import { openGateway } from './gateway';
import { startMetro } from './metro';
import { devDatabaseUrl, ensureDatabase } from './postgres';
import { seed } from './seed/seed';
import { createBookingFeed } from './stand-ins/booking-feed';
import { createMovableClock } from './stand-ins/clock';
import { createMailbox, latestCodes } from './stand-ins/mailbox';

function lanAddress(): string {
  const links = Object.values(networkInterfaces()).flat();
  const found = links.find((link) => link?.family === 'IPv4' && !link.internal);
  if (!found) throw new Error('This computer is not on a network that a phone could join.');
  return found.address;
}

async function start(): Promise<void> {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const port = Number(process.env.PORT || 4000);
  const publicUrl = `http://${lan ? lanAddress() : '127.0.0.1'}:${port}`;
  const [apiPort, metroPort] = await Promise.all([getPort(), getPort({ port: 8081 })]);
  const apiUrl = `http://127.0.0.1:${apiPort}`;

  const settings = readSettings({
    DATABASE_URL: devDatabaseUrl,
    PORT: String(apiPort),
    PUBLIC_URL: publicUrl,
    TOKEN_SECRET: 'a-secret-that-signs-only-dev-tokens',
    NETWORK_API_KEY: 'the-booking-network-key-for-dev-use',
    PLATFORM_STATE_CODE: '29',
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'desk@network.example',
    MEDIA_DIR: fileURLToPath(new URL('../.media', import.meta.url)),
  });
  await ensureDatabase(devDatabaseUrl);

  const clock = createMovableClock();
  const mailbox = createMailbox();
  const { deps } = await startServer({
    settings,
    clock: clock.now,
    log: createLogger('warn'),
    mail: mailbox,
    sms: mailbox,
    media: createFolderStore(settings.MEDIA_DIR),
    documentScript: sourceDocumentScript,
    webRoot: null,
  });

  console.log('Bringing the sample lab up to date and bundling the app…');
  await Promise.all([seed(apiUrl, deps, clock), startMetro(metroPort, lan, publicUrl)]);
  mailbox.messages.length = 0;
  startSweeper(deps);

  // The gateway opens last, because the seed moves the server's clock through the past.
  await openGateway({
    host: lan ? '0.0.0.0' : '127.0.0.1',
    port,
    apiUrl,
    metroUrl: `http://localhost:${metroPort}`,
    controls: {
      [controlPaths.booking]: createBookingFeed(apiUrl, settings.NETWORK_API_KEY),
      [controlPaths.codes]: () => latestCodes(mailbox),
    },
  });

  const rows = Object.values(logins).map(
    ({ label, email, phone }) => `  ${label.padEnd(24)}${email.padEnd(26)}${phone}`,
  );
  const onPhone = lan
    ? `In Expo Go on a phone, open exp://${new URL(publicUrl).hostname}:${metroPort}`
    : 'To serve a phone on this network: npm run dev -- --lan';
  console.log(`
Vialdesk is running. Open ${publicUrl}/app/

Test logins, each with the password ${PASSWORD}
${rows.join('\n')}

Booking network key: ${settings.NETWORK_API_KEY}
${onPhone}
Ctrl-C stops everything.
`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

await start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
