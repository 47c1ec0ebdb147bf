import { useLayoutEffect, useRef, type TouchEvent } from 'react';
import { withinZoom, type ZoomableProps } from './zoom';

const spanOf = ({ touches }: TouchEvent) =>
  touches.length === 2
    ? Math.hypot(
        touches.item(0).clientX - touches.item(1).clientX,
        touches.item(0).clientY - touches.item(1).clientY,
      )
    : null;

// The browser's own scrolling pans, which keeps the gesture libraries out of the web build.
export function Zoomable({ zoom, focus, onZoom, children }: ZoomableProps) {
  const frame = useRef<HTMLDivElement>(null);
  /** The spot in the middle of the view, as fractions of the content. */
  const centre = useRef({ x: 0.5, y: focus });
  const zoomPerSpan = useRef(0);

  useLayoutEffect(() => {
    const view = frame.current!;
    const keepCentre = new ResizeObserver(() =>
      view.scrollTo(
        centre.current.x * view.scrollWidth - view.clientWidth / 2,
        centre.current.y * view.scrollHeight - view.clientHeight / 2,
      ),
    );
    keepCentre.observe(view.firstElementChild!);
    return () => keepCentre.disconnect();
  }, []);

  return (
    <div
      ref={frame}
      role="group"
      aria-label="Receipt"
      tabIndex={0}
      style={{ flex: '1 1 0', overflow: 'auto', touchAction: 'pan-x pan-y' }}
      onScroll={({ currentTarget: view }) => {
        centre.current = {
          x: (view.scrollLeft + view.clientWidth / 2) / view.scrollWidth,
          y: (view.scrollTop + view.clientHeight / 2) / view.scrollHeight,
        };
      }}
      onTouchStart={(event) => {
        const span = spanOf(event);
        if (span) zoomPerSpan.current = zoom / span;
      }}
      onTouchMove={(event) => {
        const span = spanOf(event);
        if (span) onZoom(withinZoom(span * zoomPerSpan.current));
      }}
    >
      <div style={{ width: `${zoom * 100}%` }}>{children}</div>
    </div>
  );
}
