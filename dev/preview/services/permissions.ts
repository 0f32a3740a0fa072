// Stands in for the phone's system settings. Every permission starts as granted.
import { getDenialStorageKey, type Permission } from '../conventions';
import { getElement } from '../dom';

export function isPermissionGranted(permission: Permission): boolean {
  return localStorage.getItem(getDenialStorageKey(permission)) === null;
}

function setPermission(permission: Permission, isGranted: boolean): void {
  if (isGranted) {
    localStorage.removeItem(getDenialStorageKey(permission));
  } else {
    localStorage.setItem(getDenialStorageKey(permission), 'true');
  }
}

export async function openSettings(): Promise<void> {
  const dialog = getElement('settings', HTMLDialogElement);
  for (const checkbox of dialog.querySelectorAll('input')) {
    const permission = checkbox.name as Permission;
    checkbox.checked = isPermissionGranted(permission);
    checkbox.onchange = () => setPermission(permission, checkbox.checked);
  }
  dialog.showModal();
}
