import type {RequestHandler} from 'express';
import helmet from 'helmet';

// Every header costs time on a 2G link. The disabled ones concern scripts, plugins or obsolete browsers.
const setHelmetHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      baseUri: "'none'",
      formAction: "'self'",
      imgSrc: 'data:',
      styleSrc: "'unsafe-inline'",
    },
  },
  xFrameOptions: {action: 'deny'},
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

export const setSecurityHeaders: RequestHandler = (request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  setHelmetHeaders(request, response, next);
};
