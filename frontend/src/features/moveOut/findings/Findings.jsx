import { foundNothing, isStanding, PARTIES, stanceOf } from '@tenant-housing/common/rules/evidence';
import { dotted } from '@tenant-housing/common/text/names';
import { Card, Pill, Row, SectionHeader, Stack, Text } from '../../../components';
import { useSession } from '../../../contexts/SessionContext';
import { EntryPill } from '../../outbox';
import { ConditionPill } from '../components/ConditionPill';
import { Note } from '../components/Note';
import { DefectButton } from '../components/StaffTools';
import { STANCE_LOOKS } from '../looks';
import { useMoveOutText } from '../useMoveOutText';
import { RespondButtons, WithdrawButton } from './FindingActions';
import { SideBySide } from './SideBySide';

function Responses({ finding, stay, readerRole }) {
  const { t, signature } = useMoveOutText();
  const isAwaited = (role) =>
    role !== readerRole && stanceOf(finding, role) === 'silent' && (role === 'resident' || stay.companyName);
  const awaited = isStanding(finding) && !finding.entry ? PARTIES.filter(isAwaited) : [];
  return (
    <>
      {finding.responses.map((response) => {
        const { id, byRole, agrees, comment, photoKeys, entry } = response;
        const stance = agrees ? 'agrees' : 'disagrees';
        return (
          <Note
            key={id}
            {...STANCE_LOOKS[stance]}
            title={t(`moveOut.findings.${byRole}.${stance}`)}
            signature={signature(response)}
            {...{ comment, photoKeys, entry }}
          />
        );
      })}
      {awaited.length > 0 && (
        <Text variant="caption">{dotted(awaited.map((role) => t(`moveOut.findings.${role}.silent`)))}</Text>
      )}
    </>
  );
}

function FindingCard({ moveOut, row, finding }) {
  const { t, quote, signature } = useMoveOutText();
  const { role } = useSession().user;
  const isStaff = role === 'staff';
  const { stayId, stay, photoDates } = moveOut;
  const { item } = row;
  const subject = { stayId, item, finding };
  const hasActions = isStanding(finding) && !finding.entry;
  return (
    <Card dense role="group" aria-label={`${t('moveOut.findings.foundByStaff')}: ${item.label}`}>
      <Stack gap={4}>
        <Row wrap gap={6}>
          <Text variant="rowTitle" heading={3}>
            {item.label}
          </Text>
          {isStanding(finding) ? (
            <ConditionPill condition={finding.condition} />
          ) : (
            <Pill icon="undo" label={t('status.withdrawn')} />
          )}
          {finding.entry && <EntryPill entry={finding.entry} />}
        </Row>
        {Boolean(finding.comment) && <Text weight="semibold">{quote(finding.comment)}</Text>}
        <Text variant="caption">{signature(finding)}</Text>
      </Stack>
      <SideBySide {...{ row, finding, photoDates }} />
      <Responses finding={finding} stay={stay} readerRole={role} />
      {!isStanding(finding) && (
        <Note
          icon="undo"
          title={t('moveOut.findings.withdrawn')}
          comment={finding.withdrawReason}
          signature={signature({ byName: finding.withdrawnByName, at: finding.withdrawnAt })}
        />
      )}
      {hasActions && !isStaff && stanceOf(finding, role) === 'silent' && (
        <Text weight="semibold">{t('moveOut.findings.question')}</Text>
      )}
      {hasActions && (
        <Row wrap>
          {isStaff && <DefectButton moveOut={moveOut} row={row} />}
          {isStaff ? <WithdrawButton {...subject} /> : <RespondButtons {...subject} />}
        </Row>
      )}
    </Card>
  );
}

/** The findings that stand, or else those that were `withdrawn`. `rows` are the move-out's evidence rows. */
export function Findings({ moveOut, rows, withdrawn = false }) {
  const { t } = useMoveOutText();
  const cards = rows.flatMap((row) =>
    row.findings
      .filter((finding) => isStanding(finding) !== withdrawn)
      .map((finding) => <FindingCard key={finding.id} {...{ moveOut, row, finding }} />),
  );
  if (cards.length === 0) return null;
  return (
    <>
      <SectionHeader title={withdrawn ? t('moveOut.findings.withdrawn') : t('moveOut.findings.title')} />
      {cards}
    </>
  );
}

/** An inspection that has nothing to add to its findings is left out. */
export function Inspections({ moveOut: { inspections, findings } }) {
  const { t, signature } = useMoveOutText();
  return inspections.map((inspection) => {
    const { id, comment, photoKeys, entry } = inspection;
    const isClear = foundNothing(inspection, findings);
    return (
      Boolean(isClear || comment || photoKeys.length > 0) && (
        <Note
          key={id}
          icon="clipboard-search-outline"
          tone={isClear ? 'green' : 'neutral'}
          title={isClear ? t('moveOut.notices.nothingFound.title') : t('checklists.report.inspection')}
          signature={signature(inspection)}
          {...{ comment, photoKeys, entry }}
        />
      )
    );
  });
}
