import type {
  PermissionAdapter,
  PermissionStatus,
} from "@/services/device/types/permission"

export class FakePermission implements PermissionAdapter {
  permission: PermissionStatus = "granted"
  /** The status after the user answers the system dialog. */
  permissionAfterRequest: PermissionStatus = "granted"
  requestCount = 0

  getPermission = async () => this.permission

  requestPermission = async () => {
    this.requestCount += 1
    if (this.permission === "requestable") {
      this.permission = this.permissionAfterRequest
    }
    return this.permission
  }
}
