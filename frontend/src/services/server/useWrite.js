import { useRef, useState } from 'react';
import { newId } from '../../platform/device/ids';
import { localPhotosIn, mapPhotos } from '../../utils/localPhotos';
import { api } from './api';
import { uploadPhoto } from '../photos/photos';
import { refreshQueries, refreshQueriesSoon } from './queryClient';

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
 * `run(input)` resolves with the reply once the screens show the change, and rejects with an AppError.
 */
export function useWrite(toRequest) {
  const [{ isPending, error }, setState] = useState({ isPending: false, error: null });
  // A lost reply may hide a stored record, so the same request is repeated under the same clientId.
  const unconfirmed = useRef(new Map());

  async function run(input) {
    const request = toRequest(input);
    const content = JSON.stringify(request);
    if (!unconfirmed.current.has(content)) unconfirmed.current.set(content, newId());
    setState({ isPending: true, error: null });
    try {
      const reply = await send(request, unconfirmed.current.get(content));
      await refreshQueries();
      unconfirmed.current.clear();
      setState({ isPending: false, error: null });
      return reply;
    } catch (failure) {
      // Someone else got there first, so what is on screen is out of date.
      if (failure.status === 409) refreshQueriesSoon();
      setState({ isPending: false, error: failure });
      throw failure;
    }
  }

  return { run, isPending, error };
}
