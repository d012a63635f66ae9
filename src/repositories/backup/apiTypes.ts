import type { components } from './api.generated';

export type Schemas = components['schemas'];
export type Summary = Schemas['Summary'];
export type Workbook = Schemas['Workbook'];
