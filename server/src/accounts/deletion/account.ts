import { type accountRoutes, DELETED_NAME } from '@shoal/core/contract/accounts';
import { stale } from '@shoal/core/errors';
import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import { lockCompany } from '../../companies/access';
import { removeFromCompany } from '../../companies/departure';
import { invitations } from '../../companies/schema';
import { eraseImportedData } from '../../imports/declining';
import type { Handler } from '../../platform/area';
import { cityColumns, displayNameColumns } from '../../platform/db/match-keys';
import { enqueue } from '../../platform/tasks/task';
import { lockAccount } from '../me';
import { users } from '../schema';
import { disconnectUser } from '../sessions';
import { deleteSignInCode } from '../sign-in';
import { redactMentions } from './mentions';
import { erasePersonalDataTask, erasePersonalData } from './personal-data';
import { redactPublications } from './publications';
import { terminateAssignments } from './assignments';

const SECOND_PASS_DELAY_MINUTES = 10;

const ANONYMIZED_COLUMNS = {
  ...displayNameColumns(DELETED_NAME),
  ...cityColumns(''),
  email: null,
  role: null,
  lat: null,
  lng: null,
};

export const deleteMe: Handler<typeof accountRoutes.deleteMe> = async (
  { db, io, settings, caller, now },
  { successor_id },
) => {
  const { id } = caller;
  await db.transaction(async (tx) => {
    const company = caller.role && caller.role !== 'talent' && (await lockCompany(tx, caller, 'staff'));
    const account = await lockAccount(tx, caller);
    if (account.role !== caller.role) throw stale('Your account has just changed. Try again.');

    if (account.email) await eraseImportedData(tx, settings, account.email, now);
    if (company) await removeFromCompany(tx, company, { id, successor_id }, now);
    await terminateAssignments(tx, id, now);
    await redactPublications(tx, account);
    await erasePersonalData(tx, id, now);
    await redactMentions(tx, account);
    if (account.email) {
      await tx.delete(invitations).where(eq(invitations.email, account.email));
      await deleteSignInCode(tx, settings, account.email);
    }
    await tx
      .update(users)
      .set({ ...ANONYMIZED_COLUMNS, deleted_at: now })
      .where(eq(users.id, id));
    await enqueue(
      tx,
      erasePersonalDataTask,
      { id },
      { runAt: dayjs(now).add(SECOND_PASS_DELAY_MINUTES, 'minute').toDate() },
    );
  });
  disconnectUser(io, id);
  return {};
};
