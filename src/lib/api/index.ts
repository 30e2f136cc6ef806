export { ApiError, isForbidden, isOffline, isRefusal } from './ApiError';
export { api } from './client';
export { getCodeMessage, getErrorMessage, getFieldErrors } from './errorMessages';
export type { BodyOf, ItemOf, Page, QueryOf, ResponseOf, Schema } from './types';
