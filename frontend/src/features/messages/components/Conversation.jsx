import { placeName } from '@tenant-housing/common/text/names';
import { useRef } from 'react';
import { Banner, EmptyState, PersonButton, Screen } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useRecord } from '../../../services/admin';
import { useThread } from '../../../services/messages';
import { usePersonStays } from '../../../services/portfolio';
import { useToday } from '../../../services/server/useToday';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadPane } from './ThreadPane';
import { useReadReceipts } from '../useReadReceipts';

export function Conversation({ userId, frame: Frame = Screen, subtitle, right, top }) {
  const { t } = useText();
  const { user } = useSession();
  const list = useRef(null);
  const { query, name, messages } = useThread(userId, user);
  const isResident = user.id === userId;
  const isOurs = (message) => (message.senderId === userId) === isResident;
  const resident = isResident ? undefined : name;
  useReadReceipts(userId, messages.find((message) => !isOurs(message) && !message.readAt)?.sentAt);

  const composer = query.error?.status !== 404 && (
    <Composer
      userId={userId}
      outboxLabel={resident}
      onQueued={() => list.current?.scrollToOffset({ offset: 0 })}
    />
  );
  return (
    <Frame
      title={resident ?? t('messages.title')}
      {...{ subtitle, right, top }}
      scroll={false}
      footer={composer}
    >
      <MessageList
        ref={list}
        {...{ query, messages, userId, isOurs }}
        emptyMessage={isResident ? t('messages.emptyForResident') : t('messages.emptyForStaff')}
      />
    </Frame>
  );
}

/** Staff see which room the resident is writing from. */
export function ResidentThread({ userId, inPane }) {
  const { t } = useText();
  const Frame = inPane ? ThreadPane : Screen;
  const person = useRecord('users', userId).data;
  const today = useToday();
  const open = usePersonStays(userId).items.filter(({ status }) => status !== 'closed');
  const stay = open.find(({ start }) => start <= today) ?? open.at(-1);

  if (person?.erasedAt) {
    return (
      <Frame title={person.name}>
        <EmptyState
          icon="account-off-outline"
          title={t('errors.person_erased')}
          message={t('messages.erased')}
        />
      </Frame>
    );
  }
  const obstacle =
    (person?.deactivatedAt && t('messages.deactivated')) ||
    (person?.email === null && t('messages.noAddress'));
  return (
    <Conversation
      key={userId}
      frame={Frame}
      userId={userId}
      subtitle={stay && placeName(stay)}
      right={
        person && <PersonButton userId={userId} name={person.name} color={inPane ? 'link' : 'onBrand'} />
      }
      top={obstacle && <Banner tone="amber" message={obstacle} />}
    />
  );
}
