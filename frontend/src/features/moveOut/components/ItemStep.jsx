import { CONDITIONS } from '@tenant-housing/common/rules/moveOuts';
import { useEffect, useRef } from 'react';
import { Button, ChoiceGroup, IconButton, Row, Screen } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { CONDITION_LOOKS } from '../looks';

export function ConditionChoice(props) {
  const { t } = useText();
  const options = CONDITIONS.map((value) => ({
    value,
    label: t(`status.${value}`),
    ...CONDITION_LOOKS[value],
  }));
  return <ChoiceGroup label={t('moveOut.item.condition')} options={options} {...props} />;
}

/** The screen of one item on the way through a checklist. `next` holds props of the main button. */
export function ItemStep({ item, items, isAnswered, next, onBackTo, children }) {
  const { t } = useText();
  const scroll = useRef(null);
  const position = items.indexOf(item);
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [item.id]);

  const footer = (
    <Row align="stretch">
      <IconButton
        outlined
        icon="chevron-left"
        label={t('moveOut.item.previous')}
        disabled={position === 0}
        onPress={() => onBackTo(items[position - 1])}
        style={{ minWidth: 54 }}
      />
      <Button
        grow
        size="large"
        icon={isAnswered ? undefined : 'check'}
        label={isAnswered ? t('moveOut.item.saveAndNext') : t('moveOut.item.okAndNext')}
        {...next}
      />
    </Row>
  );
  return (
    <Screen
      title={item.label}
      subtitle={t('moveOut.item.position', { area: item.area, number: position + 1, total: items.length })}
      footer={footer}
      scrollRef={scroll}
    >
      {children}
    </Screen>
  );
}
