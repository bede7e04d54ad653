import { FlashList } from '@shopify/flash-list';
import range from 'lodash/range';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { PdfViewProps } from '../../../src/device/importDevices';
import { loadPdf, renderPdfPage } from './pdfPages';

const PAGE_STYLE = { aspectRatio: '8.5 / 11', marginBottom: 8 };

interface CanvasPageProps extends Pick<PdfViewProps, 'uri' | 'onError'> {
  pageNumber: number;
}

function CanvasPage({
  uri,
  pageNumber,
  onError,
}: CanvasPageProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const container = containerRef.current;
    if (container) {
      const width =
        container.clientWidth * Math.max(2, window.devicePixelRatio);
      renderPdfPage(uri, pageNumber, width).then(canvas => {
        canvas.style.cssText = 'display: block; width: 100%';
        container.replaceChildren(canvas);
      }, onError);
    }
  }, [uri, pageNumber, onError]);
  return (
    <div
      ref={containerRef}
      role="img"
      aria-label={`Page ${pageNumber}`}
      style={PAGE_STYLE}
    />
  );
}

export function CanvasPdfView({
  uri,
  initialPageNumber,
  onError,
}: PdfViewProps): ReactElement | null {
  const [pageCount, setPageCount] = useState(0);
  useEffect(() => {
    loadPdf(uri).then(pdf => setPageCount(pdf.numPages), onError);
  }, [uri, onError]);
  return pageCount === 0 ? null : (
    <FlashList
      data={range(1, pageCount + 1)}
      initialScrollIndex={initialPageNumber - 1}
      renderItem={({ item }) => (
        <CanvasPage key={item} uri={uri} pageNumber={item} onError={onError} />
      )}
    />
  );
}
