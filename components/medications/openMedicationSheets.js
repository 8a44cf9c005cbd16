import { router } from 'expo-router';

/** Without `id`, the form adds a medication. */
export function openMedicationForm(id) {
  router.navigate({ pathname: '/medication', params: id ? { id } : {} });
}

export function openDoseChangeForm(id) {
  router.navigate({ pathname: '/change-dose', params: { id } });
}

export function openStopForm(id) {
  router.navigate({ pathname: '/stop-medication', params: { id } });
}

export function openRestartForm(id) {
  router.navigate({ pathname: '/restart-medication', params: { id } });
}
