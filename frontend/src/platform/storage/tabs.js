// A browser can run the app in several tabs over one storage. A phone runs it once.
import { createLocks } from '../../utils/locks';

export const withLock = createLocks();

export const tellOtherTabs = () => {};

export const onOtherTab = () => () => {};
