import YAML from 'yaml';

function resolveSchema(schema, schemas) {
  return schema.$ref ? schemas[schema.$ref.split('/').at(-1)] : schema;
}

function convertRequiredNullables(schema, schemas) {
  for (const name of schema.required) {
    const property = resolveSchema(schema.properties?.[name] ?? {}, schemas);
    if (property.nullable) {
      schema.properties[name] = { ...property, nullable: false, 'x-omitempty': false };
      schema.required = schema.required.filter((other) => other !== name);
    }
  }
}

/**
 * Returns the contract as oapi-codegen should read it. Its `Nullable` type tells an absent field
 * from null, and allocates a map to do so. A required field is never absent, so it is declared as
 * an optional one that is always written, which generates a plain pointer.
 */
export function toGoDocument(documentText) {
  const { schemas } = YAML.parse(documentText).components;
  const document = YAML.parse(documentText, (_key, value) => {
    if (Array.isArray(value?.required)) convertRequiredNullables(value, schemas);
    return value;
  });
  return JSON.stringify(document);
}
