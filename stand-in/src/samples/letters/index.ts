export { counsellingLetter, DEMO_FILES } from './demoLetters';
export { drawPoster, drawQrCode, qrCodeOf } from './drawings';
export { saveAs, writeHwp, writeHwpx } from './hangul';
export { writePdf } from './pdf';
export type { SampleLetter } from './sheet';
