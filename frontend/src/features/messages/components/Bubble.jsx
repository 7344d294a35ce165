import { dotted } from '@tenant-housing/common/text/names';
import { View } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../../components';
import { Photo } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { EntryPill } from '../../outbox';

function Ticks({ isRead }) {
  const { t } = useText();
  return (
    <View accessible role="img" aria-label={isRead ? t('messages.read') : t('messages.sent')}>
      <Icon name={isRead ? 'check-all' : 'check'} size={16} color={isRead ? 'link' : 'secondary'} />
    </View>
  );
}

/** `isOurs` puts it on the reader's side, which for staff holds their colleagues' messages too. */
export function Bubble({ message, isOurs, showsSender, onOpenPhoto }) {
  const styles = useStyles(makeStyles);
  const { t, format } = useText();
  const { text, photoKey, writtenAt, sentAt, entry } = message;
  return (
    <View style={[styles.message, { alignItems: isOurs ? 'flex-end' : 'flex-start' }]}>
      <View style={[styles.bubble, isOurs ? styles.ours : styles.theirs]}>
        {showsSender && (
          <Text variant="pill" tone="green">
            {message.senderName}
          </Text>
        )}
        {Boolean(photoKey) && (
          <Touchable aria-label={t('messages.openPhoto')} onPress={() => onOpenPhoto(photoKey)}>
            <Photo photo={photoKey} style={styles.photo} />
          </Touchable>
        )}
        {Boolean(text) && (
          <Text selectable variant="input">
            {text}
          </Text>
        )}
        {!entry && (
          <Row gap={4} justify="flex-end">
            <Text variant="caption">{dotted([format.written(writtenAt, sentAt), format.time(sentAt)])}</Text>
            {isOurs && <Ticks isRead={Boolean(message.readAt)} />}
          </Row>
        )}
      </View>
      {entry && <EntryPill entry={entry} />}
    </View>
  );
}

const makeStyles = ({ colors, tones, radius }) => ({
  message: { gap: 4, paddingVertical: 3 },
  bubble: { maxWidth: '84%', gap: 3, paddingHorizontal: 12, paddingVertical: 8, borderRadius: radius.card },
  ours: { borderBottomRightRadius: 4, backgroundColor: tones.green.bg },
  theirs: {
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  photo: { width: 210, maxWidth: '100%', height: 158, marginVertical: 4 },
});
