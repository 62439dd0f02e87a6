import { session } from '@shoal/core/contract/accounts';
import { openSession } from '@shoal/server/accounts/sessions';
import type { Runtime } from '@shoal/server/platform/parts';
import { Router } from 'express';
import { LOGINS_PATH, TEST_LOGINS } from '../logins';

export function testLogins({ db, clock }: Runtime): Router {
  const router = Router();
  for (const [name, email] of Object.entries(TEST_LOGINS)) {
    router.post(`${LOGINS_PATH}/${name}`, async (request, response) => {
      response.json(session.parse(await openSession(db, email, request.get('User-Agent') ?? '', clock())));
    });
  }
  return router;
}
