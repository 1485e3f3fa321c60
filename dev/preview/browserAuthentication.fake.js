export function createFakeBrowserAuthentication() {
  return {};
}
