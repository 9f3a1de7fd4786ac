import type { components } from '../generated/api';

/** A payload of the backup API, by its name in server/openapi.yaml. */
export type ApiSchema<Name extends keyof components['schemas']> = components['schemas'][Name];
