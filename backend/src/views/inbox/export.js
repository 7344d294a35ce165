import { dateIn } from '@tenant-housing/common/rules/dates';
import { dotted } from '@tenant-housing/common/text/names';
import { caseStatusText } from '@tenant-housing/common/text/statuses';
import { dateColumn, pagesOf, textColumn } from '../../exports/tables.js';
import { listInboxInFull } from './list.js';

export function inboxTable(call, filters, t) {
  const { timeZone, publicUrl } = call.settings;
  const heading = (column) => t(`inbox.columns.${column}`);
  return {
    name: t('navigation.tabs.Inbox'),
    columns: [
      textColumn(heading('type'), ({ type }) => t(`updates.types.${type}`)),
      textColumn(
        heading('service'),
        ({ serviceType }) => serviceType && t(`reports.services.${serviceType}`),
      ),
      textColumn(heading('text'), 'text'),
      textColumn(heading('property'), 'propertyName'),
      textColumn(heading('room'), 'roomLabel'),
      textColumn(heading('person'), 'reporterName'),
      textColumn(heading('status'), (item) =>
        dotted([caseStatusText(t, item), item.findingCount > 0 && t('moveOut.findings.title')]),
      ),
      textColumn(heading('assignee'), 'assigneeName'),
      dateColumn(heading('scheduled'), 'scheduledDate'),
      dateColumn(heading('created'), ({ createdAt }) => dateIn(timeZone, createdAt)),
      dateColumn(heading('activity'), ({ activityAt }) => dateIn(timeZone, activityAt)),
      textColumn(heading('link'), ({ id }) => `${publicUrl}/app/cases/${id}`),
    ],
    pages: pagesOf(call, listInboxInFull, filters),
  };
}
