import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

type OpenLink = (url: string) => void;

export const OpenLinkContext = createContext<OpenLink | undefined>(undefined);

/** The returned function opens an address in the system browser, and reports failures as toasts. */
export function useOpenLink(): OpenLink {
  return useRequiredContext(OpenLinkContext, 'OpenLinkContext');
}
