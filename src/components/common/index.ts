export { CurrencyField } from './CurrencyField';
export { QueryError } from './QueryError';
export { QueryList } from './QueryList';
export { QueryView } from './QueryView';
export { showErrorToast } from './showErrorToast';
export { StaleDataBanner } from './StaleDataBanner';
export { TimeZoneField } from './TimeZoneField';
export { useTakePhoto } from './useTakePhoto';
