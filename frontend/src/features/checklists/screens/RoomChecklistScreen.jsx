import { useState } from 'react';
import { Button, EmptyState, QueryState, Row, Screen, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useAddItem, useReorderItems, useRoomChecklist } from '../../../services/checklists';
import { NewItemDialog } from '../components/ItemDialog';
import { ItemsByArea } from '../components/ItemsByArea';
import { ItemSheet } from '../components/ItemSheet';
import { OrderEditor } from '../components/OrderEditor';
import { UseTemplateButton } from '../components/UseTemplateButton';
import { placeOf } from '../placeOf';

function OrderFooter({ roomId, order, onDone }) {
  const { t } = useText();
  const attempt = useAttempt();
  const reorder = useReorderItems(roomId);
  async function save() {
    if (await attempt(reorder.run(order.map(({ id }) => id)))) onDone();
  }
  return (
    <Row>
      <Button size="large" variant="outline" label={t('ui.cancel')} onPress={onDone} />
      <Button
        grow
        size="large"
        label={t('checklists.room.saveOrder')}
        busy={reorder.isPending}
        onPress={save}
      />
    </Row>
  );
}

export function RoomChecklistScreen({ route, navigation }) {
  const { t } = useText();
  const { roomId } = route.params;
  const { query, items } = useRoomChecklist(roomId);
  const addItem = useAddItem(roomId);
  const [isAdding, setAdding] = useState(false);
  const [openedId, setOpenedId] = useState(null);
  const opened = items.find(({ id }) => id === openedId);
  // The items in their new order, until that is saved.
  const [order, setOrder] = useState(null);

  const isEmpty = items.length === 0;
  const footer = order ? (
    <OrderFooter roomId={roomId} order={order} onDone={() => setOrder(null)} />
  ) : (
    <>
      {isEmpty && <UseTemplateButton size="large" roomId={roomId} />}
      <Button
        size="large"
        variant={isEmpty ? 'outline' : 'primary'}
        icon="plus"
        label={t('checklists.item.add')}
        onPress={() => setAdding(true)}
      />
    </>
  );

  const overview = isEmpty ? (
    <EmptyState
      icon="format-list-checks"
      title={t('checklists.room.empty')}
      message={t('checklists.room.emptyHint')}
    />
  ) : (
    <>
      <Row wrap>
        <UseTemplateButton grow variant="outline" roomId={roomId} />
        {items.length > 1 && (
          <Button
            grow
            variant="outline"
            icon="swap-vertical"
            label={t('checklists.room.reorder')}
            onPress={() => setOrder(items)}
          />
        )}
        <Button
          grow
          variant="tonal"
          icon="camera-outline"
          label={t('checklists.capture.title')}
          onPress={() => navigation.navigate('ReferenceCapture', { roomId }, { pop: true })}
        />
      </Row>
      <ItemsByArea items={items} onPress={({ id }) => setOpenedId(id)} />
    </>
  );

  return (
    <Screen
      title={t('checklists.room.title')}
      subtitle={placeOf(t, query.data)}
      footer={query.data && footer}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {() => (order ? <OrderEditor items={order} onChange={setOrder} /> : overview)}
      </QueryState>
      {isAdding && (
        <NewItemDialog
          others={items}
          draftKey={`checklistItem.${roomId}`}
          onSave={addItem.run}
          onClose={() => setAdding(false)}
        />
      )}
      {opened && <ItemSheet item={opened} onClose={() => setOpenedId(null)} />}
    </Screen>
  );
}
