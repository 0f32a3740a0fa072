import type { SeedMember } from './defineMember';
import { CLIMATE_FUNDS } from './investors/climateFunds';
import { GENERALIST_FUNDS } from './investors/generalistFunds';
import { INDUSTRIAL_CORPORATES } from './investors/industrialCorporates';
import { SERVICE_CORPORATES } from './investors/serviceCorporates';
import { TECHNOLOGY_FUNDS } from './investors/technologyFunds';
import { CLIMATE_STARTUPS } from './startups/climate';
import { CONSUMER_STARTUPS } from './startups/consumer';
import { ENERGY_STARTUPS } from './startups/energy';
import { HEALTH_STARTUPS } from './startups/health';
import { INDUSTRY_STARTUPS } from './startups/industry';
import { SOFTWARE_STARTUPS } from './startups/software';

/** Every company, person and figure is fictional. */
export const MEMBERS: SeedMember[] = [
  ...ENERGY_STARTUPS,
  ...CLIMATE_STARTUPS,
  ...INDUSTRY_STARTUPS,
  ...HEALTH_STARTUPS,
  ...SOFTWARE_STARTUPS,
  ...CONSUMER_STARTUPS,
  ...CLIMATE_FUNDS,
  ...TECHNOLOGY_FUNDS,
  ...GENERALIST_FUNDS,
  ...INDUSTRIAL_CORPORATES,
  ...SERVICE_CORPORATES,
];

export function getMember(name: string): SeedMember {
  const member = MEMBERS.find(candidate => candidate.profile.name === name);
  if (!member) {
    throw new Error(`No seed member has the name "${name}".`);
  }
  return member;
}
