import { z } from 'zod/v3';

import { DOCUMENT_MODES } from '../standIns/documents';
import { LINK_MODES } from '../standIns/linkOpener';

/** The query parameters of the preview's address. */
export const previewOptionsSchema = z.object({
  // Each setting replaces the stored one.
  theme: z.enum(['dark', 'light']).optional(),
  unitSystem: z.enum(['imperialFraction', 'imperialDecimal', 'metric']).optional(),
  fractionDenominator: z.coerce.number().optional(),
  angleFormat: z.enum(['decimal', 'dms']).optional(),
  bladeSpeed: z.coerce.number().optional(),

  fontScale: z.coerce.number().positive().optional(),
  /** The safe area: that of a phone with a notch, or of one with a home button. */
  insets: z.enum(['notch', 'statusBar']).optional(),
  /** Without it, the browser's connection is used and links open in a new tab. */
  links: z.enum(LINK_MODES).optional(),
  /** Without it, shared files download and documents go to the browser's print dialog. */
  documents: z.enum(DOCUMENT_MODES).optional(),
  /** `writes` and `all` make those database calls fail. `pending` never opens the database. */
  storage: z.enum(['none', 'writes', 'all', 'pending']).optional(),
  /** Read by `app.html`. It loads faster, and has no development warnings. */
  build: z.enum(['production']).optional(),
  data: z.enum(['sample']).optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;
