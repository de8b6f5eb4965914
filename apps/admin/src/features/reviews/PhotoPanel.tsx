import { Center, Group, Loader } from '@mantine/core';
import { type QueryKey, useQuery } from '@tanstack/react-query';
import type { Photo } from '@wallet/api/console';
import { RotateCw, ZoomIn, ZoomOut } from 'lucide-react';
import { type MouseEvent, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FETCHED_ONCE } from '../../api/query-options.ts';
import { useHasSession } from '../../session/SessionProvider.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import classes from './PhotoPanel.module.css';

const MAX_SCALE = 5;
const CLICK_SCALE = 3;

interface Zoom {
  scale: number;
  /** The point at the viewport's center, as fractions of the canvas. */
  x: number;
  y: number;
}

const INITIAL_ZOOM: Zoom = { scale: 1, x: 0.5, y: 0.5 };

interface PhotoViewportProps {
  title: string;
  photo: Photo;
  zoom: Zoom;
  quarterTurnCount: number;
  onZoom: (zoom: Zoom) => void;
}

function PhotoViewport({ title, photo, zoom, quarterTurnCount, onZoom }: PhotoViewportProps): ReactNode {
  const viewportRef = useRef<HTMLDivElement>(null);
  const hasSession = useHasSession();
  const isZoomed = zoom.scale > 1;

  useLayoutEffect(() => {
    const viewport = viewportRef.current;
    viewport?.scrollTo(
      zoom.x * viewport.scrollWidth - viewport.clientWidth / 2,
      zoom.y * viewport.scrollHeight - viewport.clientHeight / 2,
    );
  }, [zoom]);

  function toggleZoom({ currentTarget, clientX, clientY }: MouseEvent): void {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    onZoom(isZoomed ? INITIAL_ZOOM : { scale: CLICK_SCALE, x: (clientX - left) / width, y: (clientY - top) / height });
  }

  return (
    <div
      ref={viewportRef}
      className={classes.viewport}
      data-zoomed={isZoomed}
      tabIndex={isZoomed ? 0 : undefined}
      onClick={toggleZoom}
    >
      <div className={classes.canvas} style={{ width: `${zoom.scale * 100}%`, height: `${zoom.scale * 100}%` }}>
        <img
          className={classes.image}
          src={hasSession ? photo.dataUrl : undefined}
          alt={title}
          draggable={false}
          data-sideways={quarterTurnCount % 2 === 1}
          style={{ rotate: `${quarterTurnCount * 90}deg` }}
        />
      </div>
    </div>
  );
}

interface PhotoPanelProps {
  title: string;
  photoKey: QueryKey;
  fetchPhoto: () => Promise<Photo>;
}

/** Each photo zooms and rotates within its own panel, so that two of them stay side by side. */
export function PhotoPanel({ title, photoKey, fetchPhoto }: PhotoPanelProps): ReactNode {
  const { t } = useTranslation('reviews');
  const query = useQuery({ queryKey: ['photo', ...photoKey], queryFn: fetchPhoto, ...FETCHED_ONCE });
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const [quarterTurnCount, setQuarterTurnCount] = useState(0);

  function changeScale(step: number): void {
    setZoom({ ...zoom, scale: Math.min(MAX_SCALE, Math.max(1, zoom.scale + step)) });
  }

  const controls = (
    <Group gap={0} mr={-8}>
      <IconButton icon={ZoomOut} label={t('photos.zoomOut')} onClick={() => changeScale(-1)} />
      <IconButton icon={ZoomIn} label={t('photos.zoomIn')} onClick={() => changeScale(1)} />
      <IconButton
        icon={RotateCw}
        label={t('photos.rotate')}
        onClick={() => setQuarterTurnCount(quarterTurnCount + 1)}
      />
    </Group>
  );
  const loader = (
    <Center>
      <Loader size="sm" color="neutral" />
    </Center>
  );

  return (
    <Panel title={title} actions={query.data && controls} isFlush>
      <div className={classes.frame}>
        <QueryView query={query} skeleton={loader} isInPanel>
          {(photo) => (
            <PhotoViewport
              title={title}
              photo={photo}
              zoom={zoom}
              quarterTurnCount={quarterTurnCount}
              onZoom={setZoom}
            />
          )}
        </QueryView>
      </div>
    </Panel>
  );
}
