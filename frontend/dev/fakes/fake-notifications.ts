import { createStore } from "zustand/vanilla"
import type {
  BackgroundTaskAdapter,
  LocalNotification,
  LocalNotificationsAdapter,
  NotificationData,
} from "@/services/device/types/notifications"
import { FakePermission } from "./fake-permission"

type PressListener = (data: NotificationData) => void

export class FakeLocalNotifications
  extends FakePermission
  implements LocalNotificationsAdapter
{
  /** Every notification that appeared, in order. */
  readonly shown: LocalNotification[] = []
  /** The notifications that have not been pressed or dismissed. */
  readonly trayStore = createStore<LocalNotification[]>(() => [])
  private readonly pressListeners = new Set<PressListener>()
  private launchData: NotificationData | null = null

  show = async (notification: LocalNotification) => {
    if (this.permission !== "granted") return
    this.shown.push(notification)
    this.dismiss(notification.id)
    this.trayStore.setState((tray) => [...tray, notification], true)
  }

  dismiss = (id: string) =>
    this.trayStore.setState(
      (tray) => tray.filter((notification) => notification.id !== id),
      true,
    )

  dismissAll = async () => this.trayStore.setState([], true)

  subscribeToPresses = (listener: PressListener) => {
    this.pressListeners.add(listener)
    if (this.launchData) listener(this.launchData)
    this.launchData = null
    return () => {
      this.pressListeners.delete(listener)
    }
  }

  /** With no subscriber yet, this is the press that launches the app. */
  press = ({ id, data }: Pick<LocalNotification, "id" | "data">) => {
    this.dismiss(id)
    if (this.pressListeners.size === 0) this.launchData = data
    this.pressListeners.forEach((listener) => listener(data))
  }
}

export class FakeBackgroundTask implements BackgroundTaskAdapter {
  isRegistered = false
  private task: (() => Promise<void>) | null = null

  define = (task: () => Promise<void>) => {
    this.task = task
  }

  register = async () => {
    if (!this.task) throw new Error("register() was called before define()")
    this.isRegistered = true
  }

  unregister = async () => {
    this.isRegistered = false
  }

  /** Runs the task as the system would: only while it is registered. */
  run = async () => {
    if (this.isRegistered) await this.task?.()
  }
}
