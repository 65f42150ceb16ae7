import type { FastifyHelmetOptions } from '@fastify/helmet';
import { bibleAppSchemes } from '@notebook/model';
import type { Settings } from '../../foundations/settings';
import type { Subject } from '../../foundations/Subject';

const self = "'self'";
const none = "'none'";

export function securityHeaders(settings: Settings, subjects: Subject[]): FastifyHelmetOptions {
  const directives: Record<string, string[]> = {
    'default-src': [self],
    'script-src': [self],
    // react-native-web and CodeMirror write style elements.
    'style-src': [self, "'unsafe-inline'"],
    'img-src': [self, 'data:', 'blob:'],
    // Desktop browsers open a Bible app through a hidden frame.
    'frame-src': [self, ...bibleAppSchemes],
    'object-src': [none],
    'base-uri': [none],
    'form-action': [self],
    'frame-ancestors': [none],
  };
  for (const subject of subjects) {
    for (const [name, sources] of Object.entries(subject.contentSources?.(settings) ?? {})) {
      directives[name] = [...(directives[name] ?? [self]), ...sources];
    }
  }
  return {
    // Helmet's own policy upgrades requests to HTTPS, which breaks a plain server on a LAN.
    contentSecurityPolicy: { useDefaults: false, directives },
    strictTransportSecurity: settings.PUBLIC_URL?.startsWith('https:')
      ? { includeSubDomains: false }
      : false,
    // It would cut a sign-in provider's pop-up off from the app.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    xFrameOptions: { action: 'deny' },
  };
}
