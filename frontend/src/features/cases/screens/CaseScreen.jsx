import { Screen } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useCase } from '../../../services/cases';
import { nextDecision } from '../../../services/inbox';
import { CaseDetail } from '../components/CaseDetail';

export function CaseScreen({ route, navigation }) {
  const { t } = useText();
  const { id } = route.params;
  const type = useCase(id).data?.type;

  async function showNext() {
    const next = await nextDecision(id);
    if (!navigation.isFocused()) return;
    if (next) navigation.setParams({ id: next.id });
    else navigation.goBack();
  }

  return (
    <Screen title={type ? t(`updates.types.${type}`) : t('navigation.appName')} scroll={false}>
      <CaseDetail
        key={id}
        id={id}
        onOpen={(other) => navigation.push('Case', { id: other })}
        onDecided={showNext}
      />
    </Screen>
  );
}
