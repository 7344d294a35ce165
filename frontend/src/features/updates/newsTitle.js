import { dotted } from '@tenant-housing/common/text/names';
import { statusText } from '@tenant-housing/common/text/statuses';

const WITH_AUTHOR = ['comment', 'photos', 'note', 'chased', 'lockOut'];
const PLAIN = ['message', 'notice', 'houseNotice', 'escalated'];

function changeText({ about, kind, status }, t) {
  if (about === 'status' || about === 'scheduled')
    return statusText(t, kind, about === 'status' ? status : about);
  return about === 'assigned' ? t('updates.assigned') : t(`inbox.events.${about}`);
}

/** One line for a push or a row under the bell. `about` is as `happeningOf` or `pushFor` gives it. */
export function newsTitle({ about = 'status', kind, status, byName, findingCount }, t) {
  if (PLAIN.includes(about)) return t(`updates.push.${about}`);
  if (about === 'case') return t(`updates.arrived.${kind}`);
  if (WITH_AUTHOR.includes(about)) return t(`updates.by.${about}`, { name: byName });
  const damage = about === 'status' && findingCount > 0 && t('moveOut.findings.title');
  return `${t(`updates.types.${kind}`)}: ${dotted([changeText({ about, kind, status }, t), damage])}`;
}
