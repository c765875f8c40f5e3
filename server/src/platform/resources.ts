import type { Services } from './work';

export type StandIn = readonly [resource: object, value: unknown];

/** Something costly that one server makes on first use and closes at shutdown, such as a worker pool. */
export function defineResource<Value>(
  open: (services: Services) => Value,
  close?: (value: Value) => unknown,
) {
  const resource = {
    /** `open` must not keep `services.db`, which may be the first caller's transaction. */
    of(services: Services): Value {
      if (!services.resources.has(resource)) {
        const value = open(services);
        services.resources.set(resource, { value, close: () => close?.(value) });
      }
      return services.resources.get(resource)?.value as Value;
    },

    /** For tests, which pass it to `buildApp`. */
    standIn: (value: Value): StandIn => [resource, value],
  };
  return resource;
}
