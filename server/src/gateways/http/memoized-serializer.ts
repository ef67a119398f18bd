import { serializerCompiler } from "fastify-type-provider-zod";

/**
 * Validates and serializes each response object once, which makes cached snapshots and the catalog
 * cheap to send. Response objects must not be mutated.
 */
export const compileMemoizedSerializer: typeof serializerCompiler = (route) => {
  const serialize = serializerCompiler(route);
  const bodies = new WeakMap<object, string>();
  return (response: object) => {
    let body = bodies.get(response);
    if (body === undefined) {
      body = serialize(response);
      bodies.set(response, body);
    }
    return body;
  };
};
