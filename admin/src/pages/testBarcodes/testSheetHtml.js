import { code128, drawingSVG, ean13, interleaved2of5, qrcode } from 'bwip-js';
import escapeHtml from 'escape-html';

const ENCODERS = { code128, itf: interleaved2of5, qr: qrcode, ean13 };

// Five rows fit both A4 and Letter. A cell's padding is the barcode's quiet zone.
const STYLE_SHEET = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
body { padding: 12mm; font: 10pt/1.3 Helvetica, Arial, sans-serif; }
h1 { font-size: 16pt; }
h1, p { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
main { display: grid; grid-template-columns: 1fr 1fr; gap: 3mm; margin-top: 5mm; }
figure { min-width: 0; height: 43mm; padding: 5mm 8mm 0; border: 0.5pt dashed gray; text-align: center; }
svg { display: block; width: 100%; height: 23mm; margin-bottom: 3mm; }`;

function renderLabel({ text, store }, symbology) {
  const options = symbology === 'qr' ? { text } : { text, height: 18 };
  return `<figure>
${ENCODERS[symbology](options, drawingSVG())}
<figcaption>
<p>${escapeHtml(text)}</p>
<p><b>${escapeHtml(store.code)} ${escapeHtml(store.name)}</b></p>
</figcaption>
</figure>`;
}

/** Renders `labels` from buildTestLabels as a one-page HTML document. */
export function renderTestSheetHtml({ customer, labelFormat, labels }) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>Test barcodes</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<h1>Test barcodes: ${escapeHtml(customer.name)}</h1>
<p>For practice, not for shipping. Format: ${escapeHtml(labelFormat.name)}</p>
<main>
${labels.map(label => renderLabel(label, labelFormat.symbology)).join('\n')}
</main>
</body>
</html>`;
}
