import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { EmptyState, Screen } from '../../../components';
import { hasContent, QueryPlaceholder } from '../../../components/feedback/QueryState';
import { useText } from '../../../contexts/LanguageContext';
import { useMoveOut } from '../useMoveOut';
import { usePhotosOffline } from '../usePrefetchMoveOut';

/** For a list that stays mounted under an item's screen, whose every tap would otherwise render it again. */
export function frozenWhenCovered(List) {
  const Resting = memo(List, (before, after) => after.isCovered);
  return function FrozenList(props) {
    return <Resting {...props} isCovered={!useIsFocused()} />;
  };
}

/**
 * Shows `screen` with the route's move-out once it is there, and with the `item` if the route names one.
 * A screen that is only `forEditing` gives way to the status when the round has ended.
 */
export function WithMoveOut({ route, navigation, screen: Loaded, title, forEditing }) {
  const { t } = useText();
  const { stayId, itemId } = route.params;
  const { query, moveOut } = useMoveOut(stayId);
  usePhotosOffline(moveOut?.isEditable ? query.data : undefined);
  const heading = title ?? t('moveOut.title');

  if (!hasContent(query)) {
    return (
      <Screen title={heading}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  const item = moveOut.items.find(({ id }) => id === itemId);
  if ((forEditing && !moveOut.isEditable) || (itemId && !item)) {
    const action = { label: t('moveOut.seeStatus'), onPress: () => navigation.popTo('MoveOut', { stayId }) };
    return (
      <Screen title={heading}>
        <EmptyState icon="lock-outline" title={t('moveOut.locked')} action={action} />
      </Screen>
    );
  }
  return <Loaded {...{ moveOut, item, query, navigation }} />;
}
