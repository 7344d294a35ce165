import { useNavigation } from '@react-navigation/native';
import { Button, Row } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';

export function NewCaseButtons({ style }) {
  const { t } = useText();
  const navigation = useNavigation();
  const isContact = useSession().user.role === 'company';
  const opening = (screen) => ({ grow: true, variant: 'tonal', onPress: () => navigation.navigate(screen) });
  return (
    <Row wrap style={style}>
      <Button icon="wrench-outline" label={t('reports.defect.title')} {...opening('ReportDefect')} />
      {isContact ? (
        <Button icon="chat-question-outline" label={t('inbox.enquiry.title')} {...opening('Enquiry')} />
      ) : (
        <Button icon="broom" label={t('reports.request.title')} {...opening('RequestService')} />
      )}
    </Row>
  );
}
