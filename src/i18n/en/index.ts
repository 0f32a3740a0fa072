export { common } from './common';
export { enums } from './enums';
export { errors } from './errors';
export { profile } from './profile';
export { tabs } from './tabs';
