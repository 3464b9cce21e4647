import { test } from "../support/test.ts"

function createUriRecord(uri) {
  return { tnf: 1, type: "U", payload: [0, ...Buffer.from(uri)] }
}

const TAG = {
  id: "04A23B1A7C5E80",
  access: "writable",
  capacityBytes: 137,
  records: [
    createUriRecord("https://example.in/menu"),
    {
      tnf: 1,
      type: "T",
      payload: [2, ...Buffer.from("enChai Katta, table 4")],
    },
  ],
}

/** Calls a control of the fake NFC adapter once a session is waiting. */
async function endNfcWait(page, method, value) {
  await page.waitForFunction(() => globalThis.tapsetuFakes.nfc.isWaiting)
  await page.evaluate(
    ([name, argument]) => globalThis.tapsetuFakes.nfc[name](argument),
    [method, value],
  )
}

test("tools", async ({ app, page, t, capture }) => {
  await app.signIn("cafe", "/tools")
  await page.getByText(t("tools.read.title")).waitFor()
  await capture("tools-list")

  for (const availability of ["disabled", "unsupported"]) {
    await page.evaluate(
      (value) => globalThis.tapsetuFakes.nfc.setAvailability(value),
      availability,
    )
    await capture(`tools-nfc-${availability}`)
  }

  await page.evaluate(() => {
    globalThis.tapsetuFakes.camera.permission = "blocked"
  })
  await app.pressButton(t("tools.scan.title"))
  await capture("tools-camera-denied")
})

test("scan a QR code", async ({ app, page, backend, t, capture }) => {
  const api = await app.signIn("cafe", "/tools")
  const [card] = (await api.get("/cards")).items
  await app.pressButton(t("tools.scan.title"))
  await page.getByText(t("tools.scan.hint")).waitFor()
  await capture("tools-scanner")

  const contents = {
    card: `${backend.url}/q/${card.code}`,
    upi: "upi://pay?pa=chaikatta@okbank&pn=Chai%20Katta&mc=5812",
    contact:
      "BEGIN:VCARD\nFN:Sunil Deshpande\nORG:Deshpande Dairy\nTEL:98220 12345\nEND:VCARD",
    text: "Table 4, first floor",
  }
  for (const [kind, content] of Object.entries(contents)) {
    await app.scanQr(content)
    await capture(`tools-scan-${kind}`)
    await app.pressButton(t("tools.scan.again"))
  }

  await app.scanQr("https://bank.in@rewards.other.example/claim")
  await capture("tools-scan-link")
  await app.pressButton(t("tools.scan.openLink"))
  await capture("tools-scan-link-confirmation")
})

test("read a tag", async ({ app, page, t, capture }) => {
  await app.signIn("cafe", "/tools/read")
  await app.pressButton(t("tools.read.action"))
  await capture("tools-read-waiting")
  await endNfcWait(page, "failSession", "timeout")
  await capture("tools-read-timeout")

  await app.pressButton(t("tools.read.action"))
  await endNfcWait(page, "presentTag", TAG)
  await capture("tools-read-result")
})

test("write a tag", async ({ app, page, backend, t, capture }) => {
  const selectKind = (kind) =>
    page.getByRole("tab", { name: t(`tools.write.kinds.${kind}`) }).click()
  const cardTag = {
    ...TAG,
    records: [createUriRecord(`${backend.url}/n/7KQ4M2XD9RTA`)],
  }
  await app.signIn("cafe", "/tools/write")
  await selectKind("card")
  await page.getByRole("radio").first().click()
  await capture("tools-write-card")

  await selectKind("text")
  await page.getByRole("textbox").fill("चाय कट्टा में आपका स्वागत है। ".repeat(2))
  await app.pressButton(t("tools.write.action"))
  await endNfcWait(page, "presentTag", TAG)
  await capture("tools-write-too-large")

  await selectKind("link")
  await page.getByRole("textbox").fill("example.in/menu")
  await app.pressButton(t("tools.write.action"))
  await endNfcWait(page, "presentTag", cardTag)
  await capture("tools-write-card-warning")

  await app.pressButton(t("tools.write.overwrite.action"))
  await endNfcWait(page, "presentTag", cardTag)
  await capture("tools-write-done")
})

test("lock a tag", async ({ app, page, t, capture }) => {
  await app.signIn("cafe", "/tools/lock")
  await page.getByText(t("tools.lock.introTitle")).waitFor()
  await capture("tools-lock-start")

  await app.pressButton(t("tools.lock.read"))
  await endNfcWait(page, "presentTag", TAG)
  await capture("tools-lock-review")
  await app.pressButton(t("tools.lock.action"))
  await capture("tools-lock-first-confirmation")
  await app.pressButton(t("common.continue"))
  await page.getByRole("checkbox").click()
  await capture("tools-lock-second-confirmation")

  await app.pressButton(t("tools.lock.secondConfirmation.action"))
  await endNfcWait(page, "presentTag", TAG)
  await endNfcWait(page, "presentTag", { ...TAG, access: "read_only" })
  await capture("tools-lock-done")
})

test("app lock", async ({ app, signInToApi, capture, t }) => {
  const api = await signInToApi("cafe")
  await api.patch("/me", { appLock: true })
  await app.signIn("cafe")

  await app.pressButton("Dismiss")
  await capture("app-lock")
  await app.pressButton(t("appLock.unlock"))
  await app.pressButton("Wrong fingerprint")
  await capture("app-lock-failed")
})
