import { statusText } from '@tenant-housing/common/text/statuses';

const WITH_AUTHOR = ['comment', 'photos', 'note', 'chased', 'lockOut'];
const PLAIN = ['message', 'notice', 'houseNotice', 'escalated'];

function changeText({ about, kind, status }, t) {
  if (about === 'status' || about === 'scheduled')
    return statusText(t, kind, about === 'status' ? status : about);
  return about === 'assigned' ? t('updates.assigned') : t(`inbox.events.${about}`);
}

/** One line for a push or a row under the bell. `about` is as `happeningOf` or `pushFor` gives it. */
export function newsTitle({ about = 'status', kind, status, byName }, t) {
  if (PLAIN.includes(about)) return t(`updates.push.${about}`);
  if (about === 'case') return t(`updates.arrived.${kind}`);
  if (WITH_AUTHOR.includes(about)) return t(`updates.by.${about}`, { name: byName });
  return `${t(`updates.types.${kind}`)}: ${changeText({ about, kind, status }, t)}`;
}
