import { Button, Dense, Row, useBusyAttempt, useIsWide } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { downloadFile } from '../../../services/server/downloads';
import { CompanyChip, PropertyChip } from '../components/Controls';
import { periodName } from './params';
import { MonthStepper, OtherDates } from './PeriodControls';

export function DownloadButton({ period, scope, ...props }) {
  const { t, format } = useText();
  const [isBusy, attempt] = useBusyAttempt();
  const name = `${t('navigation.tabs.Nights')} ${periodName(format, period)}.xlsx`;
  const download = () =>
    attempt(downloadFile('/portfolio/nights.xlsx', { name, params: { ...period, ...scope } }));
  return (
    <Button
      icon="tray-arrow-down"
      label={t('portfolio.export')}
      busy={isBusy}
      onPress={download}
      {...props}
    />
  );
}

export function NightsControls({ period, scope, hasNights, onChange }) {
  const stepper = <MonthStepper {...{ period, onChange }} />;
  const chips = (
    <>
      <OtherDates {...{ period, onChange }} />
      <CompanyChip filters={scope} onChange={onChange} />
      <PropertyChip filters={scope} onChange={onChange} />
    </>
  );
  return useIsWide() ? (
    <Dense height={36}>
      <Row wrap>
        {stepper}
        {chips}
        {hasNights && <DownloadButton {...{ period, scope }} style={{ marginLeft: 'auto' }} />}
      </Row>
    </Dense>
  ) : (
    <>
      {stepper}
      <Row wrap style={{ rowGap: 0, marginVertical: -4 }}>
        {chips}
      </Row>
    </>
  );
}
