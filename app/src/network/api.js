import { SECOND } from "@living-alone/rules/time";
import axios from "axios";
import axiosRetry, { exponentialDelay, isNetworkError } from "axios-retry";

import { Failure } from "~/lib/failure";
import { serverUrl } from "~/network/serverUrl";

const http = axios.create({ timeout: 10 * SECOND });
axiosRetry(http, { retries: 2, retryCondition: isNetworkError, retryDelay: exponentialDelay });

// An answer that is not in our format comes from a proxy or a hotel's Wi-Fi page. Its status says
// nothing about the request, and must neither sign the user out nor count as a delivered tap.
function failureOf(cause) {
  const error = cause.response?.data?.error;
  if (typeof error?.code !== "string") return new Failure("unreachable");
  return new Failure(error.code, { ...error, status: cause.response.status });
}

// Nor does its success: ours has JSON or a 204, and for a DELETE always the latter.
const isOurSuccess = (method, { status, data }) =>
  status === 204 || (method !== "DELETE" && typeof data === "object" && data !== null);

/**
 * Calls resolve with the answer's body, and reject with a `Failure`. Once `signal` is aborted none
 * resolves, so a late answer can't reach the next account. Options: `params`, `timeout`, `retries`.
 */
export function createApi({ getToken, signal, onUnauthorized } = {}) {
  async function request(method, url, data, { retries, ...options } = {}) {
    if (!serverUrl()) throw new Failure("noServerAddress");
    let response;
    let failure;
    try {
      response = await http.request({
        method,
        url,
        data,
        signal,
        baseURL: serverUrl(),
        headers: getToken && { Authorization: `Bearer ${getToken()}` },
        ...(retries !== undefined && { "axios-retry": { retries } }),
        ...options,
      });
    } catch (error) {
      failure = failureOf(error);
    }
    if (signal?.aborted) throw new Failure("accountClosed");
    if (failure?.status === 401) onUnauthorized?.(failure);
    if (failure) throw failure;
    if (!isOurSuccess(method, response)) throw new Failure("unreachable");
    return response.data;
  }

  return {
    get: (url, options) => request("GET", url, undefined, options),
    post: (url, body = {}, options) => request("POST", url, body, options),
    put: (url, body, options) => request("PUT", url, body, options),
    delete: (url, options) => request("DELETE", url, undefined, options),
  };
}

export const publicApi = createApi();
