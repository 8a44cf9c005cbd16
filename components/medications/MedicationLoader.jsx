import { useLocalSearchParams } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import { useState } from 'react';
import { LoadingSheet } from '@/components/ui/LoadingSheet';
import { Sheet } from '@/components/ui/Sheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { useMedicationSource } from '@/hooks/useMedications';

/** Keeps the first `source`, so that the form's own save cannot replace the form before it closes. */
function LoadedSheet({ title, initialSource, requiresMedication, form: Form }) {
  const [source] = useState(initialSource);
  if (source.medication || !requiresMedication) return <Form source={source} />;

  return (
    <Sheet title={title}>
      <StateMessage
        icon={Pill}
        tone="muted"
        title="That medication is not in this diary"
        message="It may have been deleted. Close this to go back."
      />
    </Sheet>
  );
}

/**
 * Loads the active diary's medication that the route's `id` parameter names, and renders `form`
 * with a `source` prop.
 *
 * @param {{ title: string, form: import('react').ComponentType, isIdOptional?: boolean }} props
 */
export function MedicationLoader({ title, form, isIdOptional = false }) {
  const { id } = useLocalSearchParams();
  const sourceQuery = useMedicationSource(id);

  if (!sourceQuery.data) {
    return <LoadingSheet title={title} queries={[sourceQuery]} />;
  }
  return (
    <LoadedSheet
      key={`${sourceQuery.data.profileId} ${id}`}
      title={title}
      initialSource={sourceQuery.data}
      requiresMedication={id !== undefined || !isIdOptional}
      form={form}
    />
  );
}
