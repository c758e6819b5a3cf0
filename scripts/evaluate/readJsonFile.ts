import { readFileSync } from 'node:fs';

import { z } from 'zod';

export function readJsonFile<Value>(path: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (result.success) return result.data;
  const firstIssue = z.prettifyError({ issues: result.error.issues.slice(0, 1) });
  throw new Error(`${path} is not in this suite's format: ${firstIssue}`);
}
