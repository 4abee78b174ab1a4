import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Tests, and whatever tools generate. */
const NOT_AN_INPUT = /^(?:\.|(?:node_modules|testing|android|ios)$)|\.test\.tsx?$|\.d\.ts$/;

function filesUnder(root, path) {
  if (!statSync(join(root, path)).isDirectory())
    return [path];
  const names = readdirSync(join(root, path)).filter(name => !NOT_AN_INPUT.test(name)).sort();
  return names.flatMap(name => filesUnder(root, `${path}/${name}`));
}

function stampOf(root, inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(input => filesUnder(root, input)))
    hash.update(`${file}\0`).update(readFileSync(join(root, file)));
  return hash.digest('hex');
}

/** Runs `make` unless its outputs are there and were made from inputs with the present content. Paths start at `root`. */
export async function makeUnlessCurrent(root, { name, inputs, outputs, make }) {
  const stampFile = join(root, '.cache', `${name}.stamp`);
  const stamp = stampOf(root, inputs);
  const isComplete = existsSync(stampFile) && outputs.every(output => existsSync(join(root, output)));
  if (isComplete && readFileSync(stampFile, 'utf8') === stamp)
    return;

  mkdirSync(join(root, '.cache'), { recursive: true });
  rmSync(stampFile, { force: true });
  await make();
  writeFileSync(stampFile, stamp);
}
