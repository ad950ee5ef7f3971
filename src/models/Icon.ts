import type { ComponentType } from 'react';

/** A Lucide icon, or a component of the app's that takes the same props. */
export type Icon = ComponentType<{ color: string; size: number; fill?: string }>;
