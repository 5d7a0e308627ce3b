import axios, {
  isAxiosError,
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type {ApiErrorBody} from '@bhunadi/common/src/api/apiError';
import {AppError, type ErrorCode} from '@bhunadi/mobile/src/services/AppError';
import type {TokenStorage} from '@bhunadi/mobile/src/services/TokenStorage';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The account whose token the request needs. */
    accountId?: string;
    startedAtMs?: number;
  }
}

type HttpError = AxiosError<Partial<ApiErrorBody> | null>;

const TIMEOUT_MS = 45_000;
/** The native timer and Date.now() use different clocks. */
const CLOCK_TOLERANCE_MS = 500;

const addToken = async (
  config: InternalAxiosRequestConfig,
  tokenStorage: TokenStorage,
): Promise<void> => {
  const credentials = await tokenStorage.loadCredentials();
  if (!credentials || credentials.accountId !== config.accountId) {
    throw new AppError(
      'unauthorized',
      `No token is stored for accountId ${config.accountId}`,
    );
  }
  config.headers.setAuthorization(`Bearer ${credentials.token}`);
};

/** React Native on Android reports its timeout as a network error, so only the elapsed time identifies it. */
const hasTimedOut = ({config}: HttpError): boolean =>
  config?.startedAtMs !== undefined &&
  Date.now() - config.startedAtMs >= TIMEOUT_MS - CLOCK_TOLERANCE_MS;

const classifyError = (error: HttpError): ErrorCode => {
  if (!error.response || error.response.status < 400) {
    return hasTimedOut(error) ? 'timeout' : 'connection';
  }
  const {status, data} = error.response;
  const code = data?.error?.code;
  if (
    code === 'accountDeleted' ||
    code === 'invalidCode' ||
    code === 'mailUnavailable'
  ) {
    return code;
  }
  if (status === 401) {
    return 'unauthorized';
  }
  if (status === 429) {
    return 'rateLimited';
  }
  return status >= 500 ? 'serverError' : 'requestRejected';
};

const throwAppError = (error: unknown): never => {
  throw isAxiosError(error)
    ? new AppError(classifyError(error), error.message)
    : error;
};

/** A captive portal answers any request with status 200 and its own page. */
const rejectCaptivePortal = (response: AxiosResponse): AxiosResponse => {
  if (response.status === 200 && typeof response.data !== 'object') {
    throw new AppError(
      'connection',
      `The response to ${response.config.url} is not JSON`,
    );
  }
  return response;
};

/** A failed request rejects with an AppError. */
export const createHttpClient = (
  apiUrl: string,
  tokenStorage: TokenStorage,
): AxiosInstance => {
  const httpClient = axios.create({baseURL: apiUrl, timeout: TIMEOUT_MS});
  httpClient.interceptors.request.use(async config => {
    if (config.accountId !== undefined) {
      await addToken(config, tokenStorage);
    }
    config.startedAtMs = Date.now();
    return config;
  });
  httpClient.interceptors.response.use(rejectCaptivePortal, throwAppError);
  return httpClient;
};
