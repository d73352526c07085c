import { once } from 'node:events';
import { DrizzleQueryError } from 'drizzle-orm';
import { pino } from 'pino';
import { createLogger } from './log';
import { createGatewaySms } from './mail/sms-gateway';
import { createSmtpMail } from './mail/smtp';
import { createFolderStore } from './media/store';
import { serverPath } from './paths';
import { startServer, type RunningServer } from './server';
import { readSettings } from './settings';
import { startSweeper } from './sweeper';

async function start(): Promise<RunningServer> {
  const settings = readSettings(process.env);
  return startServer({
    settings,
    clock: () => new Date(),
    log: createLogger('info', pino.destination({ sync: false })),
    mail: createSmtpMail(settings.SMTP_URL, settings.MAIL_FROM),
    sms: settings.SMS_GATEWAY_URL ? createGatewaySms(settings.SMS_GATEWAY_URL) : null,
    media: createFolderStore(settings.MEDIA_DIR),
    documentScript: { filename: serverPath('dist/document-worker.js') },
    webRoot: serverPath('../mobile/dist/web'),
  });
}

const { deps, stop } = await start().catch((error: Error) => {
  // A failed migration's own message is its SQL. The reason is in the cause.
  const { message } = (error instanceof DrizzleQueryError && error.cause) || error;
  console.error(`Vialdesk cannot start: ${message}`);
  process.exit(1);
});
const stopSweeper = startSweeper(deps);
deps.log.info({ host: deps.settings.HOST, port: deps.settings.PORT }, 'listening');
deps.documents
  .run('rehearse', deps.clock().toISOString())
  .catch((err: Error) => deps.log.warn({ err }, 'the PDF worker did not warm up'));

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
deps.log.info('stopping');
await stopSweeper();
await stop();
