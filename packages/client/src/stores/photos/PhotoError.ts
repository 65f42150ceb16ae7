export class PhotoError extends Error {
  constructor(readonly reason: 'unreadable' | 'not-jpeg' | 'too-large' | 'device-full') {
    super(`The photo was not added: ${reason}`);
  }
}
