// Checks the syntax, not the types, of the local modules, and that autolinking finds each of them.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { listFiles, PROJECT_ROOT, queryAutolinking } from './expoProject.mjs';

const PLATFORMS = [
  { platform: 'apple', language: 'swift', extension: '.swift' },
  { platform: 'android', language: 'kotlin', extension: '.kt' },
];

/** The parser marks unexpected text as ERROR, and inserts an empty node for a missing token. */
function findSyntaxErrors(node) {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findSyntaxErrors);
}

function checkSyntax(filePath, language) {
  const errors = findSyntaxErrors(parse(language, readFileSync(filePath, 'utf8')).root());
  const lineNumbers = errors.map((node) => node.range().start.line + 1);
  assert.ok(
    errors.length === 0,
    `${filePath} has syntax errors on lines ${lineNumbers.join(', ')}`,
  );
}

function checkLinking(configPath, { platform, extension }, linkedNames) {
  const config = JSON.parse(readFileSync(configPath, 'utf8'));
  if (!config.platforms.includes(platform)) return;

  const moduleDirectory = path.dirname(configPath);
  const moduleName = path.basename(moduleDirectory);
  assert.ok(linkedNames.includes(moduleName), `${moduleName} is not autolinked on ${platform}`);

  for (const className of config[platform]?.modules ?? []) {
    const sourceSuffix = path.join(...className.split('.')) + extension;
    const hasSource = listFiles(moduleDirectory).some((file) => file.endsWith(sourceSuffix));
    assert.ok(hasSource, `${moduleName} has no source file for class ${className}`);
  }
}

registerDynamicLanguage({ kotlin, swift });
const filePaths = listFiles(path.join(PROJECT_ROOT, 'modules'));
const configPaths = filePaths.filter((file) => file.endsWith('expo-module.config.json'));

for (const target of PLATFORMS) {
  const sourcePaths = filePaths.filter((file) => file.endsWith(target.extension));
  for (const sourcePath of sourcePaths) checkSyntax(sourcePath, target.language);

  const { modules } = queryAutolinking('resolve', target.platform);
  const linkedNames = modules.map(({ packageName }) => packageName);
  for (const configPath of configPaths) checkLinking(configPath, target, linkedNames);

  console.log(`${target.platform}: ${sourcePaths.length} files parse and every module is linked.`);
}
