import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import YAML from 'yaml';

const ROOT_PART = 'common.yaml';

function addEntries(target, entries, partName) {
  for (const [key, value] of Object.entries(entries ?? {})) {
    if (key in target) {
      throw new Error(`${partName} defines "${key}", which another part already defines`);
    }
    target[key] = value;
  }
}

/**
 * Routes register in document order. `{` sorts after every letter, so code unit order puts
 * `/tasks/progress` before `/tasks/{id}`.
 */
function sortKeys(object) {
  return Object.fromEntries(Object.entries(object).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Returns the YAML text of the OpenAPI document made of every part in `partDirectory`. */
export function mergeParts(partDirectory) {
  const readPart = (name) => YAML.parse(readFileSync(path.join(partDirectory, name), 'utf8'));
  const document = readPart(ROOT_PART);

  for (const partName of readdirSync(partDirectory).filter((name) => name !== ROOT_PART)) {
    const part = readPart(partName);
    addEntries(document.paths, part.paths, partName);
    for (const [section, entries] of Object.entries(part.components ?? {})) {
      addEntries((document.components[section] ??= {}), entries, partName);
    }
  }

  document.paths = sortKeys(document.paths);
  for (const [section, entries] of Object.entries(document.components)) {
    document.components[section] = sortKeys(entries);
  }
  const yaml = YAML.stringify(document, { aliasDuplicateObjects: false, singleQuote: true });
  return `# Code generated from parts/ by \`npm run generate\`. DO NOT EDIT.\n${yaml}`;
}
