import { useRef, useState } from 'react';
import { newId } from '../../platform/device/ids';
import { localPhotosIn, mapPhotos } from '../../utils/localPhotos';
import { api } from './api';
import { uploadPhoto } from '../photos/photos';
import { refreshAfterQuietWrite, refreshAfterWrite } from './refreshing';

const IDLE = { isPending: false, error: null };

async function send({ method = 'post', data, ...request }, clientId) {
  const keys = {};
  for (const photo of localPhotosIn(data)) keys[photo] = (await uploadPhoto(photo)).key;
  return api.request({
    ...request,
    method,
    data: { ...mapPhotos(data, (photo) => keys[photo] ?? photo), clientId },
  });
}

/**
 * A write that needs a connection. `toRequest(input)` gives `{ url, data, method = 'post' }`.
 * `run(input)` resolves with the reply, and rejects with an AppError. `isPending` lasts until the screen shows the change.
 * A write that the user does not wait for, such as a read receipt, gives the `hint` that names what it changes.
 */
export function useWrite(toRequest, hint) {
  const [{ isPending, error }, setState] = useState(IDLE);
  // A lost reply may hide a stored record, so the same request is repeated under the same clientId.
  const unconfirmed = useRef(new Map());

  async function run(input) {
    const request = toRequest(input);
    const content = JSON.stringify(request);
    // An edit replaces the one before it, so going back to an earlier value is no repeat.
    const key = ['put', 'patch'].includes(request.method) ? request.url : content;
    if (unconfirmed.current.get(key)?.content !== content)
      unconfirmed.current.set(key, { content, clientId: newId() });
    const pending = { isPending: true, error: null };
    setState(pending);
    try {
      const reply = await send(request, unconfirmed.current.get(key).clientId);
      unconfirmed.current.clear();
      const shown = hint ? refreshAfterQuietWrite(hint) : refreshAfterWrite();
      Promise.resolve(shown).then(() => setState((state) => (state === pending ? IDLE : state)));
      return reply;
    } catch (failure) {
      // Someone else got there first, so what is on screen is out of date.
      if (failure.status === 409) refreshAfterQuietWrite();
      setState({ isPending: false, error: failure });
      throw failure;
    }
  }

  return { run, isPending, error };
}
