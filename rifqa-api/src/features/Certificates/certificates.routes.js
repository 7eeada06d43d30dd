export function createCertificatesRoutes() {
  return [];
}
