export function createFakePermission() {
  let status = 'undetermined';
  const permission = {
    /** The user's response to the system prompt. */
    getResponse: jest.fn(() => 'granted'),
    getPermission: async () => status,
    requestPermission: async () => (status = permission.getResponse()),
  };
  return permission;
}
