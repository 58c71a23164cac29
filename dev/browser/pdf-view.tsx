import { useEffect, useEffectEvent, useState } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';
import { colours } from '@/constants/colours';
import { EMERGENCY_BUTTON_SIZE, space } from '@/constants/layout';
import type { PdfView } from '@/lib/ports/pdf-view';

import type { DrawnPage } from './pdf-pages';

/** Shows each page as a picture. pdf.js is large, so it loads only when a document is opened. */
export const BrowserPdfView: PdfView = ({ uri, zoom, onError }) => {
  const [pages, setPages] = useState<DrawnPage[]>();
  const fail = useEffectEvent(onError);
  useEffect(() => {
    import('./pdf-pages').then(({ drawPages }) => drawPages(uri)).then(setPages, () => fail());
  }, [uri]);

  return (
    <div tabIndex={0} style={styles.desk}>
      <div style={{ ...styles.pile, width: `${zoom * 100}%` }}>
        {pages?.map(({ picture, text }, index) => (
          <img key={index} src={picture} alt={text} style={styles.page} />
        )) ?? <Skeleton />}
      </div>
    </div>
  );
};

const styles = {
  desk: { flex: 1, overflow: 'auto', background: colours.tonal },
  pile: {
    display: 'grid',
    gap: space.sm,
    boxSizing: 'border-box',
    padding: space.sm,
    paddingBottom: EMERGENCY_BUTTON_SIZE + space.xl,
  },
  page: { width: '100%', boxShadow: `0 1px 4px ${colours.shadow}` },
} as const;
