import type { ReactNode } from 'react';

export interface OverlayProps {
  label: string;
  transparent?: boolean;
  /** Android's back button, and Escape in a browser. */
  onClose: () => void;
  children: ReactNode;
}
