export const authentication = {
  isAvailable: async () => true,
  authenticate: async (promptMessage) => (window.confirm(promptMessage) ? 'success' : 'cancelled'),
};
