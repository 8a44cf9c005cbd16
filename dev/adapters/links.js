export const links = {
  async openWebPage(url) {
    window.open(url, '_blank', 'noopener');
  },
  async dialNumber(phoneNumber) {
    window.alert(`A phone would dial ${phoneNumber}.`);
  },
  async openSystemSettings() {
    window.alert('A phone would open its settings for Morrow.');
  },
};
