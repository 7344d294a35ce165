import { existsSync } from 'node:fs';
import { isOpenToOthers } from '../database/sqliteFiles.js';
import { WEB_BUILD } from '../http/webApp.js';
import { isLoopback } from '../isLoopback.js';

function isPlainHttpOffThisMachine({ publicUrl, host }) {
  if (!publicUrl) return !isLoopback(host);
  const { protocol, hostname } = new URL(publicUrl);
  return protocol === 'http:' && !isLoopback(hostname);
}

/** What a real installation still lacks, each with the way to add it. */
export async function missingPieces(settings, db) {
  const activeStaff = db
    ?.selectFrom('users')
    .select('id')
    .where('role', '=', 'staff')
    .where('deactivatedAt', 'is', null);
  const hasStaff = await activeStaff?.limit(1).executeTakeFirst();
  return [
    !hasStaff && 'There is no staff member yet. Add one: tenant-housing invite-staff EMAIL --name NAME',
    !settings.smtpUrl &&
      'SMTP_URL is not set, so invites and sign-in codes wait unsent. Set it to smtp://user:password@host:587.',
    settings.smtpUrl &&
      !settings.publicUrl &&
      'PUBLIC_URL is not set, so links in mail lead to this machine only.',
    isPlainHttpOffThisMachine(settings) &&
      'The address is plain HTTP, so door codes cross the network unencrypted and the app cannot start offline. Put a TLS proxy in front, and set PUBLIC_URL to its https:// address.',
    isOpenToOthers('.env') && 'Other users of this machine can read .env. Run: chmod 600 .env',
    !settings.dutyPhone && 'DUTY_PHONE is not set, so a resident at a locked door has no number to call.',
    !settings.operatorName && 'OPERATOR_NAME is not set, so invites do not say whose housing this is.',
    !existsSync(WEB_BUILD) && 'The web app is not built. Run: npm run build',
  ].filter(Boolean);
}
