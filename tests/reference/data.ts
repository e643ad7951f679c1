import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const referencePath = (name) => join(process.env.REFERENCE_DIR, name);
export const referenceText = (name) => readFileSync(referencePath(name), 'utf8');
export const referenceJson = (name) => JSON.parse(referenceText(name));
