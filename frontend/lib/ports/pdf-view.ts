import type { ComponentType } from 'react';

interface Props {
  /** A saved file, from the `FileStore`. */
  uri: string;
  /** At 1 a page is as wide as the view. */
  zoom: number;
  onError: () => void;
}

/** Fills the space that it is given, and scrolls by itself. */
export type PdfView = ComponentType<Props>;
