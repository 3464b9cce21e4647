import { screen } from "@testing-library/react-native"

import { createFakeAdapters } from "@/dev/fakes/fake-adapters"
import { buildEnquiry, createEnquiryRoutes } from "@/test/enquiries"
import { renderApp } from "@/test/render-app"
import { buildUser } from "@/test/session"

function launchFromNotification(adapters, user = buildUser()) {
  adapters.localNotifications.press({
    id: "notification-1",
    data: { type: "new_enquiry", subjectId: "enquiry-1" },
  })
  const routes = createEnquiryRoutes([buildEnquiry()])
  return renderApp({ adapters, routes, user })
}

it("opens the enquiry whose notification launched the app", async () => {
  await launchFromNotification(createFakeAdapters())

  expect(await screen.findByText("Sent from Chai Katta")).toBeOnTheScreen()
})

it("leaves that enquiry unread while the app is locked", async () => {
  const adapters = createFakeAdapters()
  adapters.biometrics.result = "cancelled"

  const { api } = await launchFromNotification(
    adapters,
    buildUser({ appLock: true }),
  )

  await screen.findByText("Sent from Chai Katta", {
    includeHiddenElements: true,
  })
  expect(api.getRequests("POST /enquiries/:id/read")).toEqual([])
})
