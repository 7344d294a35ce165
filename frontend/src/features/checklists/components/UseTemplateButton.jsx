import { useState } from 'react';
import { Button, Menu, showToast, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useAddFurnishedRoom, useApplyTemplate, useTemplates } from '../../../services/checklists';

/** Gives a room the items of a template. An installation that has none yet is offered the built-in one. */
export function UseTemplateButton({ roomId, ...button }) {
  const { t } = useText();
  const attempt = useAttempt();
  const { data, isPending } = useTemplates();
  const addBuiltIn = useAddFurnishedRoom();
  const apply = useApplyTemplate();
  const [isChoosing, setChoosing] = useState(false);

  const builtIn = { value: null, icon: 'bed-outline', label: t('checklists.templates.takeOffer') };
  const own = (data?.items ?? []).map(({ id, name, items }) => ({
    value: id,
    icon: 'format-list-checks',
    label: name,
    detail: t('checklists.itemCount', { count: items.length }),
  }));
  const applyToRoom = async (id) => apply.run(id ?? (await addBuiltIn.run()).id, [roomId]);

  return (
    <>
      <Button
        icon="playlist-plus"
        label={t('checklists.room.useTemplate')}
        disabled={isPending}
        busy={addBuiltIn.isPending || apply.isPending}
        onPress={() => setChoosing(true)}
        {...button}
      />
      <Menu
        visible={isChoosing}
        title={t('checklists.room.useTemplate')}
        options={data?.items.length === 0 ? [builtIn] : own}
        onChange={(id) => attempt(applyToRoom(id).then(showToast))}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
