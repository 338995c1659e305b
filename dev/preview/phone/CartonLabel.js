import { toSVG } from 'bwip-js';

const ENCODER_NAMES = {
  code128: 'code128',
  itf: 'interleaved2of5',
  qr: 'qrcode',
  ean13: 'ean13',
};

export default function CartonLabel({ text, symbology }) {
  const svg = toSVG({ bcid: ENCODER_NAMES[symbology], text });
  return (
    <figure className={`carton-label ${symbology}`}>
      <img src={`data:image/svg+xml,${encodeURIComponent(svg)}`} alt="" />
      <figcaption>{text}</figcaption>
    </figure>
  );
}
