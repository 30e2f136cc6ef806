export { api } from './client';
export type { BodyOf, Page, QueryOf, ResponseOf, Schema } from './types';
