import { useState, useSyncExternalStore } from 'react';
import { useText } from '../../contexts/LanguageContext';
import { showToast } from '../../components/feedback/showToast';
import { drafts, saveDraft } from './drafts';

/**
 * `[value, setValue, clear, notice]`: state that survives leaving the screen and a kill. With no `name` it is
 * plain state. Photos in it, in fields named `…Key` or `…Keys`, are kept as long as it is.
 * `notice` is what a `DraftNotice` needs.
 */
export function useDraft(name, initial) {
  const { errorText } = useText();
  const [unnamed, setUnnamed] = useState();
  const named = useSyncExternalStore(drafts.subscribe, () => drafts.get()[name]);
  const [wasThere, setWasThere] = useState(named !== undefined);

  function setValue(next) {
    const resolve = (current) => (typeof next === 'function' ? next(current ?? initial) : next);
    if (!name) return setUnnamed(resolve);
    return saveDraft(name, resolve(drafts.get()[name])).catch(() =>
      showToast(errorText({ code: 'draft_unsaved' }), { tone: 'red' }),
    );
  }

  function clear() {
    setWasThere(false);
    return setValue(undefined);
  }

  const notice = { isRestored: wasThere && named !== undefined, reset: clear };
  return [(name ? named : unnamed) ?? initial, setValue, clear, notice];
}
