import { PAPER_SIZES } from '@tallybay/domain';

const PIXELS_PER_POINT = 96 / 72;

export default function DocumentFrame({ html, paper, onLoad }) {
  function handleLoad({ target: frame }) {
    const pageWidth = PAPER_SIZES[paper].width * PIXELS_PER_POINT;
    frame.contentDocument.documentElement.style.zoom =
      frame.clientWidth / pageWidth;
    onLoad();
  }

  return (
    <iframe
      className="document-frame"
      title="Document"
      sandbox="allow-same-origin"
      srcDoc={html}
      onLoad={handleLoad}
    />
  );
}
