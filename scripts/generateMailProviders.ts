// Writes the domains of public mail providers, which the server never shows as a verified domain.
import { readFileSync, writeFileSync } from 'node:fs';
import { domainToASCII } from 'node:url';

const HEADER = '# Code generated from email-providers (ISC, © 2025 Jannis R). DO NOT EDIT.';

// Providers and forwarding services that the package does not list.
const ADDITIONAL_DOMAINS = [
  'addy.io',
  'ik.me',
  'mail.de',
  'mozmail.com',
  'passmail.net',
  'simplelogin.com',
  'startmail.com',
  'tuta.io',
  'tutamail.com',
  'zohomail.com',
  'zohomail.eu',
];

const listedDomains = JSON.parse(
  readFileSync('node_modules/email-providers/all.json', 'utf8'),
) as string[];
const domains = new Set(
  [...listedDomains, ...ADDITIONAL_DOMAINS].map(domainToASCII).filter(Boolean),
);

writeFileSync(
  'server/internal/domain/mail_providers.gen.txt',
  `${[HEADER, ...[...domains].sort()].join('\n')}\n`,
);
