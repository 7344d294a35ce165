import { asOptions, useWholeList } from './options';

/** Every company as a `{ value, label }` option. For staff. */
export const useCompanyOptions = (options) => asOptions(useWholeList('/companies', {}, options));
