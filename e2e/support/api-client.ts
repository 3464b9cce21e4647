/** Signs in to the dev backend as `subject` and returns a JSON API client. */
export async function createApiClient(backendUrl, subject) {
  const headers = { "Content-Type": "application/json" }

  async function send(method, path, body?) {
    const response = await fetch(backendUrl + path, {
      method,
      headers,
      body: JSON.stringify(body),
    })
    const text = await response.text()
    if (!response.ok)
      throw new Error(`${method} ${path}: ${response.status} ${text}`)
    return text ? JSON.parse(text) : undefined
  }

  const { token, user } = await send("POST", "/auth/session", {
    providerId: "dev",
    code: subject,
    codeVerifier: "unused",
    nonce: "unused",
  })
  headers.Authorization = `Bearer ${token}`

  return {
    token,
    user,
    get: (path) => send("GET", path),
    post: (path, body?) => send("POST", path, body),
    patch: (path, body) => send("PATCH", path, body),
    delete: (path) => send("DELETE", path),
  }
}
