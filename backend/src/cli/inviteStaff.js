import { checkInput } from '@tenant-housing/common/rules/inputs/problems';
import { inviteInput } from '@tenant-housing/common/rules/inputs/stays';
import { transact } from '../database/write.js';
import { SetupError } from '../errors.js';
import { openRuntime } from '../runtime.js';
import { issueHandedCode } from '../services/auth/codes.js';
import { invitePerson } from '../workflows/invites/invitePerson.js';
import { listeningUrl, readSettings } from '../settings.js';
import { translatorFor } from '../texts.js';

async function checked(input) {
  const { value, fields } = checkInput(inviteInput, input);
  if (value) return value;
  const t = await translatorFor('en');
  const problems = Object.entries(fields).map(
    ([field, problem]) => `${field}: ${t(`problems.${problem.code}`, problem)}`,
  );
  throw new SetupError(problems.join('\n'));
}

async function inviteWithCode(call, input) {
  const byAddress = call.db.selectFrom('users').selectAll().where('email', '=', input.email);
  const known = await byAddress.executeTakeFirst();
  if (known && known.role !== 'staff')
    throw new SetupError(`${input.email} belongs to someone who is not staff.`);
  if (known?.deactivatedAt)
    throw new SetupError(`${input.email} is deactivated. Another staff member can reactivate them.`);

  await invitePerson(call, input);
  return issueHandedCode(call, (await byAddress.executeTakeFirst()).id);
}

export async function inviteStaff(email, { name, language }) {
  const input = await checked({ email, name, language, role: 'staff' });
  const settings = readSettings(process.env);
  settings.publicUrl ??= listeningUrl(settings.host, settings.port);
  const runtime = await openRuntime(settings);
  const { code, link } = await transact(runtime, null, (call) => inviteWithCode(call, input)).finally(
    runtime.database.close,
  );
  console.log(`Sign-in code: ${code}`);
  console.log(`It lets ${input.email} in once, within 72 hours. So does this link:\n${link}`);
}
