import { useState } from 'react';
import { Dialog, Icon, IconButton, Pill, Row, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { hasMouse } from '../../../platform/inputs/pointer';
import { STAY_LOOKS } from '../../stays';
import { MARKS } from './marks';

export function Help() {
  const { t } = useText();
  const [isOpen, setOpen] = useState(false);
  const title = t('portfolio.timeline.help.title');
  const meanings = {
    notReady: t('portfolio.arrivals.needsWork'),
    unconfirmed: t('portfolio.arrivals.unconfirmed'),
    report: t('portfolio.columns.openReports'),
    decision: t('inbox.sections.decisions'),
  };
  return (
    <>
      <IconButton icon="help-circle-outline" label={title} onPress={() => setOpen(true)} />
      <Dialog visible={isOpen} title={title} onClose={() => setOpen(false)}>
        {(hasMouse() ? ['press', 'mouse', 'keyboard'] : ['press']).map((way) => (
          <Text key={way}>{t(`portfolio.timeline.help.${way}`)}</Text>
        ))}
        <Row wrap>
          {['occupied', 'leaving', 'arriving', 'past'].map((state) => (
            <Pill key={state} tone={STAY_LOOKS[state].tone} label={t(`portfolio.states.${state}`)} />
          ))}
        </Row>
        {Object.entries(meanings).map(([mark, meaning]) => (
          <Row key={mark}>
            <Icon {...MARKS[mark]} />
            <Text>{meaning}</Text>
          </Row>
        ))}
      </Dialog>
    </>
  );
}
