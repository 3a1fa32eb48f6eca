import axios from 'axios';
import { apiAddress } from '../config/address';
import { REQUEST_LIMIT_MS } from '../config/timing';
import { followServerClock } from '../stores/clock';
import { setOffline, useConnection } from '../stores/connection';
import { currentLanguage } from '../stores/language';
import { useSession } from '../stores/session';
import { ApiError, failureOf } from './ApiError';
import { tokenRefused } from './session';

/**
 * Makes one call, and resolves with its JSON or rejects with an ApiError. With a media `type`, it
 * resolves with the text of an answer of that type.
 */
export async function call(
  method,
  url,
  { body, params, type, token = useSession.getState().token } = {},
) {
  const before = useConnection.getState();
  // axios's own timeout can fail to fire on Android.
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), REQUEST_LIMIT_MS);
  const response = await axios
    .request({
      baseURL: apiAddress(),
      method,
      url,
      params,
      data: body,
      headers: { 'Accept-Language': currentLanguage(), Authorization: token && `Bearer ${token}` },
      signal: limit.signal,
      validateStatus: null,
    })
    .catch(() => null);
  clearTimeout(timer);

  const failure = response ? failureOf(response, type) : new ApiError('unreachable');
  // An answer that was on its way when the network went does not show that it is back.
  const isCutOff = useConnection.getState().noNetwork && !before.noNetwork;
  setOffline(isCutOff || failure?.kind === 'unreachable');
  if (!failure?.leavesDoubt) followServerClock(response.headers.date);
  if (failure?.code === 'unauthenticated') tokenRefused(token, failure.body);
  if (failure) throw failure;
  return response.data;
}
