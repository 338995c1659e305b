import { RequestMethod } from '@nestjs/common';

// These extend Nest's defaults. A srcdoc iframe inherits the policy, and both
// Mantine and the quantity list use inline styles.
const CONTENT_SECURITY_POLICY_DIRECTIVES = {
  'style-src': ["'self'", "'unsafe-inline'"],
  'img-src': ["'self'", 'data:', 'blob:'],
  'font-src': ["'self'", 'data:'],
  'upgrade-insecure-requests': null,
};

// Terminal routes read no cookie, so a forged request has no credentials.
const CSRF_EXEMPT_ROUTES = [
  { path: 'auth/login', method: RequestMethod.POST },
  { path: 'inspections', method: RequestMethod.POST },
];

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

export function enableBrowserSecurity(application) {
  application.useSecurityHeaders({
    contentSecurityPolicy: { directives: CONTENT_SECURITY_POLICY_DIRECTIVES },
  });
  application.enableCsrfProtection({ exclude: CSRF_EXEMPT_ROUTES });
  application.use(['/api', '/masters', '/health'], disableCaching);
}
