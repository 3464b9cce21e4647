export function createAppDriver(page, previewUrl, t) {
  return { open: (path = "/") => page.goto(previewUrl + path), t }
}
