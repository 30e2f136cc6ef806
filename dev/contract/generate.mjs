// Writes the OpenAPI document, the Go server interface and the app's API types.
// With --check, writes nothing and exits with 1 when any of them is stale.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { toGoDocument } from './goDocument.mjs';
import { mergeParts } from './mergeParts.mjs';

const rootDirectory = fileURLToPath(new URL('../..', import.meta.url));
const isCheck = process.argv.includes('--check');

function emitFile(relativePath, content) {
  const filePath = path.join(rootDirectory, relativePath);
  if (!isCheck) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    console.error(`${relativePath} is stale: run \`npm run generate\``);
    process.exitCode = 1;
  }
}

function generateGoServer(document) {
  const inputPath = path.join(rootDirectory, '.cache/openapi-go.json');
  mkdirSync(path.dirname(inputPath), { recursive: true });
  writeFileSync(inputPath, toGoDocument(document));
  const args = ['tool', 'oapi-codegen', '-config', 'api/oapi-codegen.yaml', inputPath];
  return execFileSync('go', args, {
    cwd: path.join(rootDirectory, 'server'),
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

const document = mergeParts(path.join(rootDirectory, 'server/api/parts'));
emitFile('server/api/openapi.yaml', document);
emitFile('server/internal/api/api.gen.go', generateGoServer(document));
emitFile('src/types/api.ts', COMMENT_HEADER + astToString(await openapiTS(document)));
