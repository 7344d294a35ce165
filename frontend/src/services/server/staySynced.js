// When to ask the server again: on a hint, when the network or the app returns, and on focus without a socket.
import { onConnectivityHint } from '../../platform/device/connectivity';
import { onForeground } from '../../platform/lifecycle/foreground';
import { pushChannel } from '../../platform/notifications/pushChannel';
import { watchReleases } from '../../platform/lifecycle/releases';
import { createObservable } from '../../utils/observable';
import { refreshUser, updateProfile } from '../account';
import { isServerReachable } from './api';
import { refreshInstallation } from '../installation';
import { hurryOutbox } from '../outbox/outbox';
import { pushFor } from '../session/pushes';
import { refreshAfterHint, refreshEverything } from './refreshing';
import { isOnline } from './serverStatus';
import { sendRevocations } from '../session/revocations';
import { session } from '../session/session';
import { openSocket } from './socket';
import { MIDNIGHT_LAG, onNewDay } from './useToday';

const PROBE_INTERVAL = 10_000;

// What fails here is asked again at the next reconnect, and a 401 has already led to sign-in.
const quietly = (request) => request.catch(() => {});

let socket = null;

/** Null, or once a newer web app is on the device, the function that starts it. */
export const reloadIntoNewRelease = createObservable(null);

/** For the navigator to call whenever another screen comes into focus. */
export function refreshOnScreenFocus() {
  if (socket && !socket.isConnected()) refreshEverything();
}

function catchUp() {
  quietly(refreshInstallation());
  sendRevocations();
  if (!socket) return;
  socket.reconnect();
  hurryOutbox();
  refreshEverything();
}

/** Asks for the operator's settings, reports earlier sign-outs, and looks out for a new release. Returns a function that stops it. */
export function watchInstallation() {
  quietly(refreshInstallation());
  sendRevocations();
  return watchReleases(reloadIntoNewRelease.set);
}

/** Runs for as long as the app does. Returns a function that stops it. */
export function watchConnection() {
  let wasOutage = false;

  async function probe() {
    if (isOnline.get() && !wasOutage) return;
    if (!(await isServerReachable())) {
      wasOutage = true;
    } else if (wasOutage) {
      wasOutage = false;
      catchUp();
    } else if (socket) {
      // One lost request is no reason to cut the outbox's backoff short.
      refreshEverything();
    }
  }

  function heedHint(isConnected) {
    if (isConnected) return probe();
    wasOutage = true;
    return isOnline.set(false);
  }

  // The system's flag can stay false after the network is back, so the server is asked on a timer too.
  const timer = setInterval(probe, PROBE_INTERVAL);
  const stops = [
    () => clearInterval(timer),
    onConnectivityHint(heedHint),
    onForeground(catchUp),
    isOnline.subscribe((isBack) => isBack && sendRevocations()),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Runs for as long as a session does. Returns a function that stops it. */
export function watchServer(sessionId) {
  const opened = openSocket(sessionId, {
    onHint(event, hint) {
      refreshAfterHint(hint);
      const { user } = session.get();
      const push = user && pushFor(user, event, hint);
      if (push) pushChannel.deliver(push);
    },
    // The socket does not resend what was missed while it was down.
    onConnect() {
      catchUp();
      quietly(refreshUser());
    },
    // The server also hangs up on a session that has ended, which this request finds out.
    onDrop: () => quietly(refreshUser()),
  });
  socket = opened;
  hurryOutbox();
  quietly(pushChannel.register().then((pushToken) => pushToken && updateProfile({ pushToken })));
  // No hint says that a day has begun. Of a resident's screens only Home changes then, and it sees to that itself.
  const stopWatchingDays = onNewDay(() => {
    if (session.get().user?.role !== 'resident') setTimeout(refreshEverything, MIDNIGHT_LAG);
  });

  return () => {
    stopWatchingDays();
    opened.close();
    pushChannel.clear();
    socket = null;
  };
}
