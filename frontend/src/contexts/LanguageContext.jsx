import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { LANGUAGE_PACKS } from '../config/languages';
import { useDeviceLanguages } from '../platform/device/deviceLanguages';
import { setPageLanguage } from '../platform/navigation/page';
import { storage } from '../platform/storage/storage';
import { onOtherTab, tellOtherTabs } from '../platform/storage/tabs';
import { replyLanguage } from '../services/server/serverStatus';
import { noteStartFailure } from '../services/session/firstScreen';
import { createWording } from '../services/session/wording';
import { useSession } from './SessionContext';

const KEY = 'language';

const LanguageContext = createContext(null);

/** `{ t, language, format, errorText }`, and the user's `choice` (null follows the device) with `choose`. */
export const useText = () => useContext(LanguageContext);

export function LanguageProvider({ children }) {
  const { user, settings } = useSession();
  const [choice, setChoice] = useState();
  const [pack, setPack] = useState(null);
  const ofDevice = useDeviceLanguages().find((language) => LANGUAGE_PACKS[language]);
  const wanted = choice === undefined ? null : (choice ?? ofDevice ?? user?.language ?? 'en');

  useEffect(() => {
    const read = () => storage.get(KEY).then(setChoice, () => setChoice(null));
    read();
    // Tabs that disagreed would keep correcting the server's note of the language.
    return onOtherTab(KEY, read);
  }, []);

  useEffect(() => {
    let isWanted = true;
    LANGUAGE_PACKS[wanted]?.load().then(({ default: texts }) => {
      if (!isWanted) return;
      replyLanguage.set(wanted);
      setPack({ language: wanted, texts });
      setPageLanguage(wanted);
    }, noteStartFailure);
    return () => {
      isWanted = false;
    };
  }, [wanted]);

  const value = useMemo(() => {
    function choose(language) {
      setChoice(language);
      storage.set(KEY, language).then(
        () => tellOtherTabs(KEY),
        () => {},
      );
    }
    return (
      pack && {
        ...createWording(pack.language, pack.texts, settings.timeZone, settings.operatorName),
        choice,
        choose,
      }
    );
  }, [pack, settings.timeZone, settings.operatorName, choice]);

  return value && <LanguageContext value={value}>{children}</LanguageContext>;
}
