import { Platform, type Role } from 'react-native';

const SELECTABLE_ROLES: Role[] = ['tab', 'radio', 'checkbox'];

/**
 * On iOS React Native gives a tab no trait, and describes a radio button or a checkbox in English
 * in every language. There they are buttons that can be selected, as the system's own are.
 */
export function getPlatformRole(role: Role): Role {
  return Platform.OS === 'ios' && SELECTABLE_ROLES.includes(role) ? 'button' : role;
}
