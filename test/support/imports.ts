import { expect, vi } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { newAddress } from './cast';

const CLEAN_HEADER = 'Email,Name,City,Skills,Available from';

export const buildCsv = (...rows) => [CLEAN_HEADER, ...rows].join('\n');

/** Each argument is one sheet, as an array of rows. A `Date` becomes a date cell. */
export function buildXlsx(...sheets) {
  const options = sheets.map((data, index) => ({ data, sheet: `Sheet ${index}`, dateFormat: 'dd/mm/yyyy' }));
  return writeExcelFile(options).toBuffer();
}

/** Creates a company with an empty pool, and returns them with functions that import into that pool. */
export async function createImporter(shoal, poolFields = {}) {
  const admin = await shoal.admin();
  const pool = await shoal.pool(admin, poolFields);
  const uploadFile = (content, { id } = pool) => admin.upload(`/pools/${id}/imports`, content, 'people.csv');

  const waitForImport = ({ id }) =>
    vi.waitFor(
      async () => {
        const result = await admin.get(`/imports/${id}`);
        expect(result.status).toBe('done');
        return result;
      },
      { timeout: 30_000 },
    );
  const confirmImport = async ({ id }) => waitForImport(await admin.post(`/imports/${id}/confirm`));
  const importFile = async (content, target = pool) => confirmImport(await uploadFile(content, target));
  const listMembers = () => admin.all(`/pools/${pool.id}/members`);

  /** Imports Zoë Müller, and returns her address and the id of the company's record. */
  async function importPerson(email = newAddress()) {
    await importFile(buildCsv(`${email},Zoë Müller,Graz,"Welding:2, Rigging:5",2027-02-15`));
    const [invitee] = await admin.all(`/pools/${pool.id}/members`, { status: 'invited' });
    return { email, id: invitee?.user_id };
  }

  return { admin, pool, uploadFile, waitForImport, confirmImport, importFile, importPerson, listMembers };
}

export const takeInvitationMail = (shoal, email) => shoal.mailbox.take(email, /talent pool/);

export const getDeclineUrl = (mail) => new URL(/\S+\/decline\?\S+/.exec(mail.text)[0]);
