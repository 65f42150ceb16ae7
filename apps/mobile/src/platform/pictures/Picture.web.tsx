import type { ReactNode } from 'react';
import type { PictureProps } from './Picture';

const filling = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

export function Picture({ id, uri, fit }: PictureProps): ReactNode {
  return <img key={id} src={uri} alt="" loading="lazy" style={{ ...filling, objectFit: fit }} />;
}
