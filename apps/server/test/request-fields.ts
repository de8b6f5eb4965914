import { z } from 'zod';

const SCHEMA_NAMES = { params: 'params', query: 'querystring', body: 'body' };

function listVariants(jsonSchema) {
  return (jsonSchema.anyOf ?? jsonSchema.oneOf ?? jsonSchema.allOf)?.flatMap(listVariants) ?? [jsonSchema];
}

function listLeaves(jsonSchema, path, isRequired) {
  const variants = listVariants(jsonSchema);
  if (!variants[0].properties) {
    return [{ path, isRequired, jsonSchema: variants[0] }];
  }
  return variants.flatMap(({ properties = {}, required = [] }, index) =>
    Object.entries(properties).flatMap(([key, property]) =>
      listLeaves(property, `${path}.${key}`, isRequired && index === 0 && required.includes(key)),
    ),
  );
}

/** Returns the fields that `route` accepts. Each has a `path` such as `body.authorization.pin`, and its JSON schema. */
export function listRequestFields({ schema = {} }) {
  const fields = Object.entries(SCHEMA_NAMES)
    .filter(([, schemaName]) => schema[schemaName])
    .flatMap(([part, schemaName]) => listLeaves(z.toJSONSchema(schema[schemaName], { io: 'input' }), part, true));
  return fields.filter((field) => field === fields.find(({ path }) => path === field.path));
}

export function getField(request, path) {
  return path.split('.').reduce((value, key) => value?.[key], request);
}

/** Returns a copy of `request` with `value` at `path`. */
export function replaceField(request, path, value) {
  const [key, ...keys] = path.split('.');
  return { ...request, [key]: keys.length === 0 ? value : replaceField(request?.[key], keys.join('.'), value) };
}
