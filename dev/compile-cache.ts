import { tmpdir } from 'node:os';
import path from 'node:path';

/** Enables Node's compile cache in a child process, at its default location. It halves the time to load the server. */
export const COMPILE_CACHE_VARIABLES = { NODE_COMPILE_CACHE: path.join(tmpdir(), 'node-compile-cache') };
