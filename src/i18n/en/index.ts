export { common } from './common';
export { enums } from './enums';
export { errors } from './errors';
export { form } from './form';
export { profile } from './profile';
export { tabs } from './tabs';
export { validation } from './validation';
