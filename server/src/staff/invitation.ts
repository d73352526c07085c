import type { Staff } from '@vialdesk/domain/contracts/staff';
import { roleLabels } from '@vialdesk/domain/permissions';
import { eq } from 'drizzle-orm';
import { labs } from '../db/tables/labs';
import type { Tx } from '../db/transact';
import type { Deps } from '../deps';
import { queueMail } from '../mail/queue';
import { identifiersOf } from './accounts';

export async function invite(tx: Tx, { settings }: Deps, member: Staff): Promise<void> {
  const [lab] = await tx.db.select({ name: labs.name }).from(labs).where(eq(labs.id, member.labId));
  const to = identifiersOf(member)[0]!;
  await queueMail(tx, {
    to,
    subject: `Join ${lab!.name} on Vialdesk`,
    text: [
      `Hello ${member.name},`,
      `You have been added to ${lab!.name} on Vialdesk. Your role: ${roleLabels[member.role]}.`,
      `Open the Vialdesk app, or ${settings.PUBLIC_URL}/app/ in a browser. Enter ${to} and ` +
        'choose "Send me a code instead". Once you are in, you can set a password in Settings.',
    ].join('\n\n'),
  });
}
