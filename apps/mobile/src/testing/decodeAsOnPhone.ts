// Seeing Node's Buffer, the decoder would trust Expo's TextDecoder, which knows only UTF-8.
// A phone has no Buffer, so it is hidden while the decoder looks.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
require('@exodus/bytes/encoding-lite.js');
Object.assign(globalThis, { Buffer: nodeBuffer });
