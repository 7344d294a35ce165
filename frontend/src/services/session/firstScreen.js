import { whenIdle } from '../../platform/lifecycle/idle';
import { createObservable } from '../../utils/observable';

const AT_THE_LATEST = 500;

/** The first screen is rendered from what the device holds. Requests wait for this, and so do not hold it up. */
export const isFirstScreenDrawn = createObservable(false);

export const noteScreenReady = () => whenIdle(() => isFirstScreenDrawn.set(true), AT_THE_LATEST);

/** Whether something that the first screen needs has failed, or takes too long. */
export const hasStartFailed = createObservable(false);

export const noteStartFailure = () => hasStartFailed.set(true);
