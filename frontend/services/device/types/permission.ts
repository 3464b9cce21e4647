/**
 * `requestable`: a request shows the system dialog.
 * `blocked`: only the system settings can grant it.
 */
export type PermissionStatus = "granted" | "requestable" | "blocked"

export type PermissionAdapter = {
  getPermission: () => Promise<PermissionStatus>
  requestPermission: () => Promise<PermissionStatus>
}
