import { inboxFilters } from '@tenant-housing/common/rules/inputs/reports';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDraft } from '../../services/forms/useDraft';

const NAMES = ['q', 'type', 'propertyId', 'state', 'unread', 'assignee', 'damageFound'];
const NONE = {};

const isValid = (name, value) => Boolean(value) && inboxFilters.shape[name].safeParse(value).success;

/** An address can hold anything, and what the server would refuse is left out. */
const filtersIn = (params = {}) =>
  Object.fromEntries(NAMES.filter((name) => isValid(name, params[name])).map((name) => [name, params[name]]));

const asParams = (filters) => Object.fromEntries(NAMES.map((name) => [name, filters[name]]));

/** `[filters, change, clear]`. They live in the address, and an address without any brings back the last used. */
export function useInboxFilters() {
  const navigation = useNavigation();
  const addressed = filtersIn(useRoute().params);
  const [saved, save] = useDraft('inboxFilters', NONE);
  const isAddressed = Object.keys(addressed).length > 0;
  const filters = isAddressed ? addressed : saved;

  const agree = useEffectEvent(() => {
    if (isAddressed) save(addressed);
    else if (Object.keys(saved).length > 0) navigation.setParams(asParams(saved));
  });
  const address = JSON.stringify(addressed);
  useEffect(() => agree(), [address]);

  function replace(next) {
    save(next);
    navigation.setParams(asParams(next));
  }

  return [filters, (changes) => replace(filtersIn({ ...filters, ...changes })), () => replace(NONE)];
}
