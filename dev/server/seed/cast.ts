import { hash } from '@node-rs/argon2';
import { login, putPartnerAccount, refreshTokens } from '@vialdesk/domain/contracts/auth';
import { putLab, updateLab } from '@vialdesk/domain/contracts/labs';
import { addStaff, listStaff, updateStaff } from '@vialdesk/domain/contracts/staff';
import type { Db } from '@vialdesk/server/db/database';
import { accounts, identifiers } from '@vialdesk/server/db/tables/accounts';
import { inArray } from 'drizzle-orm';
import { logins, PASSWORD, type Login } from '../../logins';
import { createCaller, type Caller } from '../caller';
import { SAMPLE_LAB_ID } from './patients';

/** Calls as one of the test logins, renewing the token whenever the clock has moved past it. */
export function callerFor(apiUrl: string, { email }: Login): Caller {
  const anyone = createCaller(apiUrl);
  let refreshToken: string | undefined;
  return createCaller(apiUrl, '', async () => {
    const tokens = refreshToken
      ? await anyone(refreshTokens, { body: { refreshToken } })
      : await anyone(login, { body: { identifier: email, password: PASSWORD } });
    refreshToken = tokens.refreshToken;
    return tokens.accessToken;
  });
}

async function giveTestPassword(db: Db): Promise<void> {
  const emails = Object.values(logins).map(({ email }) => email);
  const theirs = db
    .select({ id: identifiers.accountId })
    .from(identifiers)
    .where(inArray(identifiers.identifier, emails));
  await db
    .update(accounts)
    .set({ passwordHash: await hash(PASSWORD) })
    .where(inArray(accounts.id, theirs));
}

/** The sample lab and its staff, an empty lab in another state, and a partner who has no lab. */
export async function openLabs(db: Db, network: Caller, owner: Caller): Promise<void> {
  await network(putLab, {
    params: { id: SAMPLE_LAB_ID },
    body: {
      name: 'Sunrise Diagnostics',
      gstin: '29AAACS1234D1ZS',
      stateCode: '29',
      commissionPct: '0.10',
      verified: true,
      owner: logins.owner,
    },
  });
  await network(putLab, {
    params: { id: 'lotus' },
    body: {
      name: 'Lotus Pathology Lab',
      gstin: '27AAACL5678K1Z0',
      stateCode: '27',
      commissionPct: '0.12',
      owner: logins.newOwner,
    },
  });
  await network(putPartnerAccount, { params: { id: 'manoj' }, body: logins.notStaff });
  await giveTestPassword(db);

  await owner(updateLab, {
    body: {
      address: '48, 11th Main Road, 4th Block, Jayanagar, Bengaluru 560011',
      phone: logins.owner.phone,
      email: 'reports@sunrise.example',
      upiId: 'sunrise@example',
    },
  });
  const signatory = { qualification: 'MSc Medical Biochemistry', registrationNo: 'SAMPLE-2041' };
  const staff = [
    { ...logins.technician, ...signatory, role: 'technician' },
    { ...logins.secondTechnician, role: 'technician' },
    { ...logins.frontDesk, role: 'frontdesk' },
    { ...logins.secondFrontDesk, role: 'frontdesk' },
    { ...logins.deactivated, role: 'frontdesk' },
  ] as const;
  // A start that was interrupted may have added some of them.
  const { items: added } = await owner(listStaff, { query: {} });
  for (const body of staff) {
    const { id } =
      added.find(({ email }) => email === body.email) ?? (await owner(addStaff, { body }));
    if (body.email === logins.deactivated.email) {
      await owner(updateStaff, { params: { id }, body: { active: false } });
    }
  }
  await giveTestPassword(db);
}
