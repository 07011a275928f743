import { HwpDocument, initSync } from '@rhwp/core';
import { readPackageFile } from '../packageFile';

initSync({ module: readPackageFile('@rhwp/core/rhwp_bg.wasm') });

/** For the rare HWP 3 and distribution copies. rhwp lays out every page first, which makes it too slow for the rest. */
export function saveAgain(bytes: Uint8Array, as: 'Hwp' | 'Hwpx'): Buffer {
  const document = new HwpDocument(bytes);
  try {
    return Buffer.from(document[`export${as}`]());
  } finally {
    document.free();
  }
}
