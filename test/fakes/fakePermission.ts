import type { PermissionStatus } from '../../src/services/permissions';

/** `answer` is what the angler chooses when the system prompts. */
export function createFakePermission(status: PermissionStatus) {
  const permission = { status, answer: 'granted' as PermissionStatus, promptCount: 0 };
  return {
    permission,
    getPermission: async () => permission.status,
    requestPermission: async () => {
      if (permission.status === 'undetermined') {
        permission.promptCount += 1;
        permission.status = permission.answer;
      }
      return permission.status;
    },
  };
}
