import type { Services } from './services';

/**
 * Builds a value on first use and keeps it with the services that it came
 * from, so that two apps in one process share no state.
 */
export function perApp<Value extends object>(
  create: (services: Services) => Value,
): (services: Services) => Value {
  const values = new WeakMap<Services, Value>();
  return (services) => {
    const value = values.get(services) ?? create(services);
    values.set(services, value);
    return value;
  };
}
