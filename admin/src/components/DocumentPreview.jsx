import { Button, Group, Stack } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import { mdiPrinterOutline } from '@mdi/js';
import { PAPER_SIZES } from '@tallybay/domain';
import { useRef } from 'react';
import classes from './DocumentPreview.module.css';
import Icon from './Icon.jsx';

const PIXELS_PER_POINT = 96 / 72;
const SCROLLBAR_WIDTH = 16;

/** Shows the document `html` at the width of its `paper`, scaled down to fit. */
export default function DocumentPreview({
  title,
  html,
  paper = 'A4',
  children,
}) {
  const frameRef = useRef(null);
  const scrollYRef = useRef(0);
  const { ref: viewportRef, width, height } = useElementSize();
  const paperSize = PAPER_SIZES[paper];
  const frameWidth = paperSize.width * PIXELS_PER_POINT + SCROLLBAR_WIDTH;
  const scale = width / frameWidth || 1;

  // Each change of `html` reloads the frame, as on every key of a live preview.
  function restoreScrollPosition() {
    const frameWindow = frameRef.current.contentWindow;
    frameWindow.scrollTo(0, scrollYRef.current);
    frameWindow.addEventListener('scroll', () => {
      scrollYRef.current = frameWindow.scrollY;
    });
  }

  return (
    <Stack gap="sm" w="100%" maw={frameWidth}>
      <Group justify="space-between" align="flex-end">
        <Group align="flex-end">{children}</Group>
        <Button
          leftSection={<Icon path={mdiPrinterOutline} />}
          onClick={() => frameRef.current.contentWindow.print()}
        >
          Print
        </Button>
      </Group>
      <div
        ref={viewportRef}
        className={classes.viewport}
        style={{ aspectRatio: paperSize.width / paperSize.height }}
      >
        {/* Scripts stay blocked; print() needs the two permissions given. */}
        <iframe
          ref={frameRef}
          title={title}
          sandbox="allow-same-origin allow-modals"
          srcDoc={html}
          onLoad={restoreScrollPosition}
          className={classes.frame}
          style={{ width: frameWidth, height: height / scale, scale }}
        />
      </div>
    </Stack>
  );
}
