import { type Logger, pino } from 'pino';
import { runCommand } from './command';
import { openDirectoryStore } from './files/store';
import { PARSERS_DIR, WEB_DIR } from './paths';
import { isOutage, redactError } from './platform/failures';
import { createAppLinksRouter } from './platform/http/app-links';
import { webApp } from './platform/http/web-app';
import { createSmtpMailer } from './platform/mail/smtp';
import type { Parts } from './platform/parts';
import { readProductionSettings } from './settings';

function handleUncaughtErrors(log: Logger): void {
  process.on('uncaughtException', (thrown, origin) => {
    const error = redactError(thrown);
    // graphile-worker does not await the query that completes a job. The job runs again when its lease expires.
    if (origin === 'unhandledRejection' && isOutage(error)) {
      log.warn({ reason: error.message }, 'background query failed');
      return;
    }
    log.fatal({ stack: error.stack }, origin);
    process.exit(1);
  });
}

/** Runs `command` with the parts that the environment's settings describe. */
export function runWithProductionParts(command: (parts: Parts) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const settings = readProductionSettings(process.env);
    const log = pino({ level: settings.LOG_LEVEL });
    handleUncaughtErrors(log);
    await command({
      settings,
      mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      fileStore: await openDirectoryStore(settings.FILES_DIR),
      parserDirectory: PARSERS_DIR,
      clock: () => new Date(),
      log,
      site: createAppLinksRouter(settings).use(webApp(WEB_DIR, settings.PUBLIC_URL)),
    });
  });
}
