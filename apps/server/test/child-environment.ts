import { tmpdir } from 'node:os';
import path from 'node:path';

/** Builds the environment of a child process. The compile cache, which a normal exit fills, halves its start time. */
export function buildChildEnvironment(variables) {
  return { ...process.env, NODE_COMPILE_CACHE: path.join(tmpdir(), 'node-compile-cache'), ...variables };
}
