import type { components } from './schema';

/** The server's request and response models, generated from its OpenAPI file. */
export type Schemas = components['schemas'];
