import { dateIn } from '@tenant-housing/common/rules/dates';
import { dotted } from '@tenant-housing/common/text/names';
import { caseStatusText } from '@tenant-housing/common/text/statuses';
import { csvStream } from '../../exports/csv.js';
import { maskForReader } from '../../policies/masking/maskCodes.js';
import { textsFor } from '../../texts.js';
import { listInboxInFull } from './list.js';

const COLUMNS = {
  type: (item, { t }) => t(`updates.types.${item.type}`),
  service: (item, { t }) => item.serviceType && t(`reports.services.${item.serviceType}`),
  text: (item) => item.text,
  property: (item) => item.propertyName,
  room: (item) => item.roomLabel,
  person: (item) => item.reporterName,
  status: (item, { t }) =>
    dotted([caseStatusText(t, item), item.findingCount > 0 && t('moveOut.findings.title')]),
  assignee: (item) => item.assigneeName,
  scheduled: (item) => item.scheduledDate,
  created: (item, { dayOf }) => dayOf(item.createdAt),
  activity: (item, { dayOf }) => dayOf(item.activityAt),
  link: (item, { publicUrl }) => `${publicUrl}/app/cases/${item.id}`,
};

/** The filtered list as CSV, in the reader's language. */
export async function exportInbox(call, filters) {
  const { language } = call.user;
  const { timeZone, publicUrl } = call.settings;
  const { t } = await textsFor(language, timeZone);
  const wording = { t, publicUrl, dayOf: (instant) => dateIn(timeZone, instant) };
  return {
    fileName: `inbox-${call.today}.csv`,
    content: csvStream({
      language,
      headings: Object.keys(COLUMNS).map((column) => t(`inbox.columns.${column}`)),
      loadPage: async (page) => maskForReader(call, await listInboxInFull(call, { ...filters, ...page })),
      rowsOf: (item) => [Object.values(COLUMNS).map((cell) => cell(item, wording))],
    }),
  };
}
