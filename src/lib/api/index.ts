export { api } from './client';
export type { BodyOf, ItemOf, Page, QueryOf, ResponseOf, Schema } from './types';
