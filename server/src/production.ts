import { pino } from 'pino';
import { folderStore } from './files/store';
import { WEB_DIR } from './paths';
import { webApp } from './platform/http/web-app';
import { smtpMailer } from './platform/mail/smtp';
import type { Parts } from './platform/parts';
import { readProductionSettings, SetupError } from './settings';

/** Runs a command with the real parts. A wrong setting ends the process with a sentence that names it. */
export async function withProductionParts(command: (parts: Parts) => Promise<void>): Promise<void> {
  try {
    const settings = readProductionSettings(process.env);
    await command({
      settings,
      mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      fileStore: await folderStore(settings.FILES_DIR),
      clock: () => new Date(),
      log: pino({ level: settings.LOG_LEVEL }),
      site: webApp(WEB_DIR, settings.PUBLIC_URL),
    });
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
