export { ApiError, isForbidden, isOffline, isRefusal } from './ApiError';
export { getCodeMessage, getErrorMessage, getFieldErrors } from './messages';
