import * as BackgroundTask from "expo-background-task"
import * as Notifications from "expo-notifications"
import { defineTask } from "expo-task-manager"
import { Platform } from "react-native"
import { createBackgroundTaskAdapter } from "./background-task"
import { createLocalNotificationsAdapter } from "./local-notifications"

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }))
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}))
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

describe("local notifications", () => {
  const notifications = createLocalNotificationsAdapter()

  it("shows a banner in the foreground", async () => {
    const [handler] = Notifications.setNotificationHandler.mock.lastCall

    expect((await handler.handleNotification()).shouldShowBanner).toBe(true)
  })

  it.each([
    [{ granted: true, canAskAgain: true }, "granted"],
    [{ granted: false, canAskAgain: true }, "requestable"],
    [{ granted: false, canAskAgain: false }, "blocked"],
  ])("maps the permission %j to %s", async (response, expected) => {
    Notifications.requestPermissionsAsync.mockResolvedValue(response)

    expect(await notifications.requestPermission()).toBe(expected)
  })

  it("shows at once, on its channel on Android", async () => {
    const channel = { id: "enquiries", name: "Enquiries" }

    await notifications.show({ id: "1", channel, title: "New", data: {} })

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: "1",
      content: expect.objectContaining({ title: "New" }),
      trigger: Platform.OS === "android" ? { channelId: "enquiries" } : null,
    })
  })

  it("reports the press that launched the app once", () => {
    const listener = jest.fn()
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: { data: { id: "1" } } } },
    })
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    )

    notifications.subscribeToPresses(listener)
    notifications.subscribeToPresses(listener)

    expect(listener.mock.calls).toEqual([[{ id: "1" }]])
  })
})

describe("background task", () => {
  const { define, register } = createBackgroundTaskAdapter()

  it.each([
    ["Success", async () => {}],
    ["Failed", () => Promise.reject(new Error("Offline"))],
  ])("reports %s to the system", async (resultName, task) => {
    define(task)
    const [, runTask] = defineTask.mock.lastCall

    expect(await runTask()).toBe(
      BackgroundTask.BackgroundTaskResult[resultName],
    )
  })

  it("registers the defined task for every 15 minutes", async () => {
    define(async () => {})

    await register()

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(
      defineTask.mock.lastCall[0],
      { minimumInterval: 15 },
    )
  })
})
