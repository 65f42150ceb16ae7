export class PhotoError extends Error {
  constructor(readonly reason: 'not-jpeg' | 'too-large' | 'device-full') {
    super(`The photo was not added: ${reason}`);
  }
}
