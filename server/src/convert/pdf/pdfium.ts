import { PDFiumModule } from '@hyzyla/pdfium';

type Call = (...values: number[]) => number;

/** The parts of PDFium's C API that we use beyond the package's classes, which give no positions. */
type Name =
  | `FPDF_${'InitLibrary' | 'PageToDevice'}`
  | `FPDFText_${'GetUnicode' | 'IsGenerated' | 'IsHyphen' | 'HasUnicodeMapError' | 'GetTextObject' | 'GetLooseCharBox' | 'GetCharOrigin' | 'GetMatrix' | 'GetFontSize' | 'GetFontInfo' | 'GetFontWeight' | 'LoadFont' | 'SetText'}`
  | `FPDFTextObj_${'GetTextRenderMode' | 'GetFont'}`
  | `FPDFPageObj_${'GetBounds' | 'GetClipPath' | 'GetMatrix' | 'GetFillColor' | 'GetStrokeColor' | 'CreateTextObj' | 'Transform' | 'SetFillColor'}`
  | `FPDFPage_${'InsertObject' | 'GetAnnotCount' | 'GetAnnot' | 'CloseAnnot'}`
  | `FPDFFormObj_${'CountObjects' | 'GetObject'}`
  | `FPDFPath_${'CountSegments' | 'GetPathSegment' | 'GetDrawMode'}`
  | `FPDFPathSegment_${'GetPoint' | 'GetType'}`
  | `FPDFAnnot_${'GetSubtype' | 'GetRect' | 'GetLink'}`
  | `FPDFClipPath_${'CountPaths' | 'CountPathSegments' | 'GetPathSegment'}`
  | 'FPDFLink_GetAction'
  | 'FPDFAction_GetURIPath'
  | `FPDFFont_${'GetIsEmbedded' | 'Close'}`
  | 'FPDFBitmap_Create';

const loaded = await PDFiumModule({});
export const pdfium = loaded as typeof loaded & Record<`_${Name}`, Call>;
pdfium._FPDF_InitLibrary();

const SLOT_BYTES = 8;
const ANSWER_BYTES = 4096;
/** Where C calls write their answers. */
const answer = pdfium.wasmExports.malloc(ANSWER_BYTES);
// The memory is replaced whenever it grows.
const memory = (): ArrayBuffer => pdfium.HEAPU8.buffer as ArrayBuffer;

type Slots = [number, number, number, number];
type Numbers = [...Slots, number, number];

/** Gives `call` the addresses of a row of numbers, and returns what it wrote there. */
const numbersOf =
  (
    Type:
      Float32ArrayConstructor | Float64ArrayConstructor | Int32ArrayConstructor,
  ) =>
  (call: (...addresses: Slots) => number): Numbers => {
    const size = Type.BYTES_PER_ELEMENT;
    pdfium.HEAPU8.fill(0, answer, answer + 6 * SLOT_BYTES);
    call(answer, answer + size, answer + 2 * size, answer + 3 * size);
    return [...new Type(memory(), answer, 6)] as Numbers;
  };

export const floats = numbersOf(Float32Array);
export const doubles = numbersOf(Float64Array);
export const integers = numbersOf(Int32Array);

/** `call` returns the length with the closing zero, and writes nothing if that does not fit. */
export function utf8(call: (address: number, room: number) => number): string {
  const length = call(answer, ANSWER_BYTES);
  return length > 0 && length <= ANSWER_BYTES
    ? Buffer.from(memory(), answer, length - 1).toString()
    : '';
}

/** The caller frees the copy. */
export function copyIn(bytes: Uint8Array): number {
  const address = pdfium.wasmExports.malloc(bytes.length);
  pdfium.HEAPU8.set(bytes, address);
  return address;
}

export function colourOf(object: number, paint: 'Fill' | 'Stroke'): string {
  const [red, green, blue, alpha] = integers((...slots) =>
    pdfium[`_FPDFPageObj_Get${paint}Color`](object, ...slots),
  );
  return `rgba(${red},${green},${blue},${alpha / 255})`;
}
