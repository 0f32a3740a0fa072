import { monogramColors } from '../theme';

/** Returns the first letter or digit of each of the first two words of `name`. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

/** Returns the same colour for the same `name`. */
export function getMonogramColor(name: string): string {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return monogramColors[checksum % monogramColors.length] ?? monogramColors[0];
}
