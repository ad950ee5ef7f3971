import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import type { Quantities } from '../../../models/Calculation';
import { getStorageKey, readRememberedInputs } from './rememberedInputs';

/** The last lumber and overhang used. `rememberedInputs` is undefined until it has been read. */
export function useRememberedInputs() {
  const { settingsStore } = useServices();
  const storageKey = getStorageKey(useSettings().settings.unitSystem);
  const queryClient = useQueryClient();
  const { data: rememberedInputs } = useQuery({
    queryKey: [storageKey],
    queryFn: () => readRememberedInputs(settingsStore, storageKey),
    staleTime: Infinity,
  });
  // A failed write is not reported: the sizes are a convenience, and the cache still holds them.
  const { mutate: rememberInputs } = useMutation({
    mutationFn: (inputs: Quantities) => settingsStore.setItem(storageKey, JSON.stringify(inputs)),
    onMutate: (inputs) => queryClient.setQueryData([storageKey], inputs),
  });
  return { rememberedInputs, rememberInputs };
}
