// Writes the `x-limits` of server/openapi.yaml as constants for the app and the server.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { parse } from 'yaml';

const HEADER = '// Code generated from server/openapi.yaml. DO NOT EDIT.';

const specification = parse(readFileSync('server/openapi.yaml', 'utf8')) as {
  'x-limits': Record<string, number>;
};
const limits = specification['x-limits'];

function toGoName(name: string): string {
  return name.replace(/^./, letter => letter.toUpperCase()).replace(/Id(?=[A-Z])/, 'ID');
}

writeFileSync(
  'src/api/generated/limits.ts',
  `${HEADER}\n\nexport const limits = ${JSON.stringify(limits, null, 2)} as const;\n`,
);

const goConstants = Object.entries(limits).map(([name, value]) => `${toGoName(name)} = ${value}`);
const goSource = `${HEADER}\n\npackage domain\n\n// Input limits.\nconst (\n${goConstants.join('\n')}\n)\n`;
writeFileSync('server/internal/domain/limits.gen.go', execFileSync('gofmt', { input: goSource }));
